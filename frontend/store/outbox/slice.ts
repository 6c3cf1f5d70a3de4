import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountDeleted, signedIn, signedOut } from '../sign-in';
import type { RootState } from '../types';

export interface OutboxItem<Input = unknown> {
  id: string;
  /** Names the write, which gives `input` its type. */
  kind: string;
  input: Input;
  /** A later item of the same kind and subject takes this one's place. */
  subject?: string;
  retries: number;
  /** Why it was given up on. A failed item waits for its owner and blocks nothing. */
  failure?: string;
}

export interface Sent<Input = unknown, Result = unknown> {
  id: string;
  input: Input;
  result: Result;
}

export interface OutboxState {
  ownerId: string | null;
  items: OutboxItem[];
  /** Unsent work by user id, set aside until that user signs in again. */
  setAside: Record<string, OutboxItem[]>;
}

function handOver(state: OutboxState, nextOwnerId: string | null): void {
  if (state.ownerId && state.items.length > 0) state.setAside[state.ownerId] = state.items;
  state.ownerId = nextOwnerId;
  state.items = [];
  if (!nextOwnerId) return;
  state.items = state.setAside[nextOwnerId] ?? [];
  delete state.setAside[nextOwnerId];
}

function itemsWithIds(state: OutboxState, ids: string[]): OutboxItem[] {
  const wanted = new Set(ids);
  return state.items.filter(({ id }) => wanted.has(id));
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: (): OutboxState => ({ ownerId: null, items: [], setAside: {} }),
  reducers: {
    writeQueued(state, { payload: item }: PayloadAction<OutboxItem>) {
      // A screen that saves as it closes can do so after its owner has signed out.
      if (!state.ownerId) return;
      if (item.subject !== undefined) {
        state.items = state.items.filter(
          ({ kind, subject }) => kind !== item.kind || subject !== item.subject,
        );
      }
      state.items.push(item);
    },
    /** Saved copies update themselves on this same action. */
    writesSent(state, { payload }: PayloadAction<{ kind: string; sent: Sent[] }>) {
      const sentIds = new Set(payload.sent.map(({ id }) => id));
      state.items = state.items.filter(({ id }) => !sentIds.has(id));
    },
    writesPostponed(state, { payload }: PayloadAction<{ kind: string; ids: string[] }>) {
      for (const item of itemsWithIds(state, payload.ids)) item.retries += 1;
    },
    writesFailed(state, { payload }: PayloadAction<{ ids: string[]; failure: string }>) {
      for (const item of itemsWithIds(state, payload.ids)) item.failure = payload.failure;
    },
    writesRetried(state, { payload: ids }: PayloadAction<string[]>) {
      for (const item of itemsWithIds(state, ids)) {
        item.retries = 0;
        delete item.failure;
      }
    },
    writeDiscarded(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter((item) => item.id !== id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => handOver(state, payload.userId))
      .addCase(signedOut, (state, { payload }) => {
        if (!payload.keepUnsent) state.items = [];
        handOver(state, null);
      })
      .addCase(accountDeleted, (state, { payload: userId }) => {
        delete state.setAside[userId];
      }),
});

export const {
  writeQueued,
  writesSent,
  writesPostponed,
  writesFailed,
  writesRetried,
  writeDiscarded,
} = outboxSlice.actions;

export const selectUnsent = (state: RootState): OutboxItem[] => state.outbox.items;
