import type { AppThunk } from '../types';

/** Throws an ApiFailure if it does not get through. */
export type Send<Input, Result> = (input: Input) => AppThunk<Promise<Result>>;

export interface Mutation<Input, Result> {
  initiate: (
    input: Input,
    options: { track: false },
  ) => AppThunk<{ unwrap: () => Promise<Result> }>;
}

/** Calls one of the API's mutations from outside a component. */
export function through<Input, Result>(mutation: Mutation<Input, Result>): Send<Input, Result> {
  return (input) => (dispatch) => dispatch(mutation.initiate(input, { track: false })).unwrap();
}
