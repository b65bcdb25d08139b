import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {useDialog} from '@/store/dialog';
import {clearFailure, showFailure} from '@/store/toast';

export interface Task<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  /** False while the work waits for the answer to a question. */
  busy: boolean;
}

/** Work that a tap starts, such as a save. A second tap while it runs does nothing, and a failure is shown. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure: (error: unknown) => void = showFailure,
): Task<Args> {
  const running = useRef(false);
  const [started, setStarted] = useState(false);
  const busy = useDialog(({asked}) => started && asked.length === 0);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    // A screen that opens next would not know of a keyboard that never went down, and would leave its button under it.
    Keyboard.dismiss();
    clearFailure();
    setStarted(true);
    try {
      await work(...args);
    } catch (error) {
      onFailure(error);
    } finally {
      running.current = false;
      setStarted(false);
    }
  }
  return {run, busy};
}
