const REST_MS = 4000;
export const LONGEST_WAIT_MS = 60_000;

/** How long to wait after so many failures in a row. */
export function waitAfter(failures: number): number {
  return Math.min(REST_MS * 2 ** failures, LONGEST_WAIT_MS);
}

export interface Loop {
  /** Runs a round now or, if one is under way, straight after it. Settles when that round is over. */
  wake(): Promise<void>;
  /** Whether rounds also follow each other by themselves. At first they don't. */
  setRepeating(repeating: boolean): void;
}

/** Runs one round at a time. A round says whether it went well, and never throws. */
export function createLoop(round: () => Promise<boolean>): Loop {
  let running: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWanted = false;
  let isRepeating = false;
  let failures = 0;

  function schedule(): void {
    clearTimeout(timer);
    if (isRepeating && !running) timer = setTimeout(wake, waitAfter(failures));
  }

  async function run(): Promise<void> {
    while (isWanted) {
      isWanted = false;
      failures = (await round()) ? 0 : failures + 1;
    }
    running = null;
    schedule();
  }

  function wake(): Promise<void> {
    clearTimeout(timer);
    isWanted = true;
    running ??= run();
    return running;
  }

  return {
    wake,
    setRepeating(repeating) {
      isRepeating = repeating;
      schedule();
    },
  };
}
