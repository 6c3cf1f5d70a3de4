import {
  createAction,
  createSlice,
  original,
  type PayloadAction,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Changeable } from '@wellmet/contract/changes';
import type { AccountCopyName, EditionCopyName, Versioned } from '@wellmet/contract/sync';
import type { PersistConfig } from 'redux-persist';
import type { Storage } from '@/services/storage';
import type { CopyRequest } from '../api/base';
import { asFailure, NOT_MODIFIED, type ApiFailure } from '../api/failure';
import { selectOpenEditionId } from '../choices';
import { writesSent, type Sent } from '../outbox/slice';
import type { Write } from '../outbox/write';
import { persisted } from '../persisted';
import { rolesChanged } from '../roles';
import { selectToken, signedOut } from '../sign-in';
import type { AppThunk, RootState } from '../types';

/** Stands for the edition's id in a copy that belongs to the account. */
export const ACCOUNT = '';

/** Makes every copy forget its version, so that the next sync downloads it again. */
export const copiesDistrusted = createAction('copiesDistrusted');

/** Whose data a copy holds, and so when `sync` fetches it. */
export type Scope = 'account' | 'every-edition' | 'open-edition' | 'organizer-side';

export interface CopyState<Data> {
  /** By edition id, or under the empty key for the account's own data. */
  entries: Record<string, Versioned<Data>>;
}

interface Update<Data> {
  sentIn: (action: UnknownAction) => Sent[];
  apply: (data: Data, sent: Sent) => Data;
}

/** How a copy changes once the server has taken a write. An edition's copy needs `input.editionId`. */
export function after<Data, Input, Result>(
  write: Write<Input, Result>,
  apply: (data: Data, sent: Sent<Input, Result>) => NoInfer<Data>,
): Update<Data> {
  return { sentIn: write.sentIn, apply: (data, sent) => apply(data, sent as Sent<Input, Result>) };
}

interface CopyOptions<Data> {
  /** The storage key. Change it when the data's shape changes, and the copy is fetched afresh. */
  name: string;
  endpoint: {
    initiate: (
      request: CopyRequest,
      options: { forceRefetch: true },
    ) => AppThunk<{ unwrap: () => Promise<Versioned<Data>>; unsubscribe: () => void }>;
  };
  scope: Scope;
  /** Its name in `POST /sync`. Without one, a sync fetches it by its endpoint. */
  syncedAs?: AccountCopyName | EditionCopyName;
  storage: keyof Storage;
  refreshOn: Changeable[];
  /** Runs whenever the server has confirmed the copy, changed or not. */
  afterRefresh?: () => AppThunk;
  updates?: Update<Data>[];
  /** For a copy that has to outlast a change of shape without a network. */
  persist?: Pick<PersistConfig<CopyState<unknown>>, 'version' | 'migrate'>;
}

export interface AnyCopy extends Pick<
  CopyOptions<unknown>,
  'name' | 'scope' | 'syncedAs' | 'refreshOn' | 'afterRefresh'
> {
  selectEntry: (state: RootState, editionId: string) => Versioned<unknown> | undefined;
  received: (answer: { key: string; entry: Versioned<unknown> }) => UnknownAction;
  createReducer: (storage: Storage) => Reducer<CopyState<unknown>>;
  /** Gives the failure, if there is one. A failure erases nothing. */
  refresh: (editionId?: string) => AppThunk<Promise<ApiFailure | undefined>>;
}

/** Where `editionId` is left out, a selector or a refresh takes the open edition. */
export interface SavedCopy<Data> extends AnyCopy {
  select: (state: RootState, editionId?: string) => Data | undefined;
  /** For an account's data that came in the answer to some other call. */
  replace: (data: Data) => UnknownAction;
}

/** Declares something of the server's that the phone keeps, to show at once and offline. */
export function savedCopy<Data>(options: CopyOptions<Data>): SavedCopy<Data> {
  const { name, endpoint, scope, syncedAs, refreshOn, afterRefresh, updates = [] } = options;

  const slice = createSlice({
    name: `saved/${name}`,
    initialState: (): CopyState<unknown> => ({ entries: {} }),
    reducers: {
      received(state, { payload }: PayloadAction<{ key: string; entry: Versioned<unknown> }>) {
        state.entries[payload.key] = payload.entry;
      },
    },
    extraReducers: (builder) =>
      builder
        .addCase(signedOut, () => ({ entries: {} }))
        .addCase(copiesDistrusted, ({ entries }) => {
          for (const entry of Object.values(entries)) delete entry.etag;
        })
        .addCase(rolesChanged, ({ entries }, { payload: roles }) => {
          if (scope === 'account') return;
          for (const editionId of Object.keys(entries)) {
            const role = roles[editionId];
            const isLost = scope === 'organizer-side' ? role !== 'organizer' : !role;
            if (isLost) delete entries[editionId];
          }
        })
        .addCase(writesSent, (state, action) => {
          let entries = original(state.entries) as CopyState<Data>['entries'];
          for (const { sentIn, apply } of updates) {
            for (const sent of sentIn(action)) {
              const key = scope === 'account' ? ACCOUNT : (sent.input as CopyRequest).editionId;
              const entry = entries[key];
              if (!entry) continue;
              // It no longer is the version that the ETag names, so that is left behind.
              const updated = { data: apply(entry.data, sent) };
              entries = { ...entries, [key]: updated };
            }
          }
          state.entries = entries;
        }),
  });

  const { received } = slice.actions;

  function keyOf(state: RootState, editionId?: string): string | null {
    return scope === 'account' ? ACCOUNT : (editionId ?? selectOpenEditionId(state));
  }

  function selectEntry(state: RootState, editionId?: string): Versioned<Data> | undefined {
    const key = keyOf(state, editionId);
    return key === null ? undefined : (state.saved[name] as CopyState<Data>).entries[key];
  }

  function download(key: string): AppThunk<Promise<ApiFailure | undefined>> {
    return async (dispatch, getState) => {
      if (!selectToken(getState())) return undefined;
      const before = selectEntry(getState(), key);
      const request = { editionId: key, etag: before?.etag };
      const call = dispatch(endpoint.initiate(request, { forceRefetch: true }));
      try {
        const answer = await call.unwrap().finally(call.unsubscribe);
        // A write that went through meanwhile may be missing from this answer, so ask again.
        const isOvertaken = selectEntry(getState(), key) !== before;
        if (isOvertaken) return await dispatch(download(key));
        if (selectToken(getState())) dispatch(received({ key, entry: answer }));
        return undefined;
      } catch (error) {
        const failure = asFailure(error);
        return failure.status === NOT_MODIFIED ? undefined : failure;
      }
    };
  }

  return {
    name,
    scope,
    syncedAs,
    refreshOn,
    afterRefresh,
    selectEntry,
    received,
    createReducer: (storage) =>
      persisted(slice.reducer, {
        key: name,
        storage: storage[options.storage],
        ...options.persist,
      }),
    refresh:
      (editionId) =>
      async (dispatch, getState, { turns }) => {
        const key = keyOf(getState(), editionId);
        if (key === null) return undefined;
        const failure = await turns.take(`${name}/${key}`, () => dispatch(download(key)));
        if (!failure && afterRefresh) dispatch(afterRefresh());
        return failure;
      },
    select: (state, editionId) => selectEntry(state, editionId)?.data,
    replace: (data) => received({ key: ACCOUNT, entry: { data } }),
  };
}
