import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { shallowEqual } from 'react-redux';
import { asFailure } from '../api/failure';
import { through, type Mutation, type Send } from '../api/through';
import type { RootState } from '../types';
import { selectUnsent, writeQueued, writesSent, type OutboxItem, type Sent } from './slice';

/** Each lane is sent in order, and none waits for another. */
export const LANES = ['general', 'messages', 'scans'] as const;
export type Lane = (typeof LANES)[number];

interface WriteOptions<Input> {
  /** Stored with each item, so renaming it needs a migration of the outbox. */
  kind: string;
  lane?: Lane;
  /** Without it, the write is retried until the server answers. */
  maxRetries?: number;
  /** How the list behind the Offline bar shows it, with any text that the person typed. */
  describe: (input: Input) => { title: string; text?: string };
  /** For a write that sets a value: only the latest one about each subject is kept. */
  subject?: (input: Input) => string;
}

/** A write as the outbox sees it, with its types left behind. */
export interface AnyWrite {
  kind: string;
  lane: Lane;
  maxRetries: number;
  describe: (input: unknown) => { title: string; text?: string };
  /** How many of these inputs, counted from the first, can travel together. */
  countBatch: (inputs: unknown[]) => number;
  sendBatch: Send<unknown[], unknown[]>;
}

export interface Write<Input, Result> extends AnyWrite {
  queue: (input: Input) => ReturnType<typeof writeQueued>;
  /** This write's items, the failed ones too. */
  selectItems: (state: RootState) => OutboxItem<Input>[];
  /** The inputs that are still to be sent, oldest first. */
  selectWaiting: (state: RootState) => Input[];
  /** What of this write the action reports as sent, if anything. */
  sentIn: (action: UnknownAction) => Sent<Input, Result>[];
}

interface BatchOptions<Input, Result> extends WriteOptions<Input> {
  countBatch: (inputs: Input[]) => number;
  /** Gives one result for each input, in order. */
  sendBatch: Send<Input[], Result[]>;
}

/** A queued write whose items can travel many to a request. */
export function batchedWrite<Input, Result>(
  options: BatchOptions<Input, Result>,
): Write<Input, Result> {
  const { kind, lane = 'general', maxRetries = Infinity, subject } = options;

  // The casts below hold because only `queue` makes items of this kind.
  const selectItems = createSelector(
    selectUnsent,
    (items) => items.filter((item) => item.kind === kind) as OutboxItem<Input>[],
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );

  return {
    kind,
    lane,
    maxRetries,
    describe: (input) => options.describe(input as Input),
    countBatch: (inputs) => options.countBatch(inputs as Input[]),
    sendBatch: (inputs) => options.sendBatch(inputs as Input[]),
    queue: (input) =>
      writeQueued({ id: randomUUID(), kind, input, subject: subject?.(input), retries: 0 }),
    selectItems,
    selectWaiting: createSelector(selectItems, (items) =>
      items.filter(({ failure }) => !failure).map(({ input }) => input),
    ),
    sentIn: (action) =>
      writesSent.match(action) && action.payload.kind === kind
        ? (action.payload.sent as Sent<Input, Result>[])
        : [],
  };
}

/** A queued write that has its own way of being sent. */
export function customWrite<Input, Result>(
  options: WriteOptions<Input> & { send: Send<Input, Result> },
): Write<Input, Result> {
  return batchedWrite<Input, Result>({
    ...options,
    countBatch: () => 1,
    sendBatch: (inputs) => (dispatch) =>
      Promise.all(inputs.map((input) => dispatch(options.send(input)))),
  });
}

/** Declares a mutation that is saved on the phone first and sent when the server can be reached. */
export function queuedWrite<Input, Result>(
  options: WriteOptions<NoInfer<Input>> & { endpoint: Mutation<Input, Result> },
): Write<Input, Result> {
  return customWrite({ ...options, send: through(options.endpoint) });
}

/** For a write that ends something: if a retry finds the thing gone, the first try got through. */
export function endingWrite<Input>(
  options: WriteOptions<NoInfer<Input>> & { endpoint: Mutation<Input, null> },
): Write<Input, null> {
  const send = through(options.endpoint);
  return customWrite<Input, null>({
    ...options,
    send: (input) => (dispatch) =>
      dispatch(send(input)).catch((error: unknown) => {
        if (asFailure(error).code === 'not-found') return null;
        throw error;
      }),
  });
}
