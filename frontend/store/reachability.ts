import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './types';

// The Date header counts whole seconds, so a smaller difference is noise.
const CLOCK_TOLERANCE_MS = 2000;

export interface ReachabilityState {
  hasNetwork: boolean;
  isServerAnswering: boolean;
  /** The server's clock minus the phone's. The only part that is kept between launches. */
  clockOffsetMs: number;
}

export const reachabilitySlice = createSlice({
  name: 'reachability',
  initialState: (): ReachabilityState => ({
    hasNetwork: true,
    isServerAnswering: true,
    clockOffsetMs: 0,
  }),
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    serverFellSilent(state) {
      state.isServerAnswering = false;
    },
    serverAnswered(state, { payload }: PayloadAction<{ clockOffsetMs: number }>) {
      state.isServerAnswering = true;
      if (Math.abs(payload.clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = payload.clockOffsetMs;
      }
    },
  },
});

export const { networkChanged, serverFellSilent, serverAnswered } = reachabilitySlice.actions;

export const selectHasNetwork = (state: RootState): boolean => state.reachability.hasNetwork;

/** A slow or unreachable server counts, as well as no network. */
export const selectIsOffline = ({ reachability }: RootState): boolean =>
  !reachability.hasNetwork || !reachability.isServerAnswering;

export const selectClockOffsetMs = (state: RootState): number => state.reachability.clockOffsetMs;
