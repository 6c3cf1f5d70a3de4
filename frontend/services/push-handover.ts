interface Handover<Value> {
  give: (value: Value) => void;
  /** Gives the function that stops listening. */
  listen: (handler: (value: Value) => void) => () => void;
}

/** Passes values to one listener, and keeps the latest for as long as there is none. */
export function createHandover<Value>(): Handover<Value> {
  let listener: ((value: Value) => void) | undefined;
  let kept: Value | undefined;

  function give(value: Value): void {
    kept = listener ? undefined : value;
    listener?.(value);
  }

  return {
    give,
    listen(handler) {
      listener = handler;
      if (kept !== undefined) give(kept);
      return () => {
        if (listener === handler) listener = undefined;
      };
    },
  };
}
