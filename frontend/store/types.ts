import type {
  ReducersMapObject,
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Changeable } from '@wellmet/contract/changes';
import type { Services } from '@/services/services';
import type { AppSocket } from '@/services/socket';
import type { Storage } from '@/services/storage';
import type { api } from './api/base';
import type { ChoicesState } from './choices';
import type { FeatureStates } from './features';
import type { OutboxState } from './outbox/slice';
import type { AnyWrite } from './outbox/write';
import type { ReachabilityState } from './reachability';
import type { AnyCopy, CopyState } from './saved/copy';
import type { SignInState } from './sign-in';
import type { Turns } from './sync/turns';
import type { ToastState } from './toast';

export interface CoreState {
  api: ReturnType<typeof api.reducer>;
  signIn: SignInState;
  reachability: ReachabilityState;
  toast: ToastState;
  choices: ChoicesState;
  outbox: OutboxState;
  saved: Record<string, CopyState<unknown>>;
}

export type RootState = CoreState & FeatureStates;

/** What thunks are handed beside the state. */
export interface StoreExtra {
  services: Services;
  /** Present while someone is signed in. */
  socket?: AppSocket;
  turns: Turns;
  /** Resolves once the state as it is now has been written to storage. */
  saveNow: () => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, StoreExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Fetches something that is not a plain saved copy, on every sync and on the changes named. */
interface Refresher {
  refreshOn: Changeable[];
  refresh: () => AppThunk<Promise<unknown>>;
}

/** All that one part of the product adds to the store. */
export interface Feature<OwnState = object> {
  copies: AnyCopy[];
  writes: AnyWrite[];
  refreshers?: Refresher[];
  reducers?: (storage: Storage) => ReducersMapObject<OwnState>;
  /** Runs on signing in and on starting signed in. Gives the function that undoes it. */
  whileSignedIn?: (socket: AppSocket) => AppThunk<() => void>;
  /** Erases what the feature keeps outside the store. */
  afterSignOut?: () => AppThunk<Promise<void>>;
}
