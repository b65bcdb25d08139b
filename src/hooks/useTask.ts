import {useRef, useState} from 'react';

import {showFailure} from '@/store/toast';

export interface Task<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  busy: boolean;
}

/** Work that a tap starts, such as a save. A second tap while it runs does nothing, and a failure is shown. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure: (error: unknown) => void = showFailure,
): Task<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      onFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return {run, busy};
}
