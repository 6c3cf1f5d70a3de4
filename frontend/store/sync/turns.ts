export interface Turns {
  /**
   * Runs one job at a time under each name. A job that is under way may have started too early
   * for the caller, so everyone who asks meanwhile shares one more run after it.
   */
  take: <Result>(name: string, job: () => Promise<Result>) => Promise<Result>;
}

export function createTurns(): Turns {
  const latest = new Map<string, Promise<unknown>>();
  const notStarted = new Set<string>();

  return {
    take<Result>(name: string, job: () => Promise<Result>): Promise<Result> {
      const previous = latest.get(name) ?? Promise.resolve();
      if (notStarted.has(name)) return previous as Promise<Result>;

      function start(): Promise<Result> {
        notStarted.delete(name);
        return job();
      }

      const run = previous.then(start, start);
      notStarted.add(name);
      latest.set(name, run);
      return run;
    },
  };
}
