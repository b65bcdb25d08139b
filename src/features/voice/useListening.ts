import {useEffect, useRef, useState} from 'react';

import {useServices} from '@/hooks/useServices';
import type {
  Heard,
  Listening,
  SpeechProblem,
  SpeechRequest,
} from '@/services/speech';

export type Stage = 'idle' | 'listening' | 'finishing';

interface Listener {
  stage: Stage;
  /** What has been heard so far. */
  words: string;
  /** Why the last try heard nothing. */
  problem: SpeechProblem | null;
  start(request: Omit<SpeechRequest, 'onWords'>): void;
  stop(): void;
  /** Stops listening, and forgets the last try. */
  reset(): void;
}

export function useListening(onSentence: (sentence: string) => void): Listener {
  const {speech} = useServices();
  const current = useRef<Listening | null>(null);
  const [stage, setStage] = useState<Stage>('idle');
  const [words, setWords] = useState('');
  const [problem, setProblem] = useState<SpeechProblem | null>(null);

  useEffect(
    () => () => {
      current.current?.cancel();
      current.current = null;
    },
    [],
  );

  function rest(why: SpeechProblem | null): void {
    current.current = null;
    setStage('idle');
    setWords('');
    setProblem(why);
  }

  async function start(request: Omit<SpeechRequest, 'onWords'>): Promise<void> {
    if (current.current) return;
    setStage('listening');
    setWords('');
    setProblem(null);
    const listening = speech.listen({...request, onWords: setWords});
    current.current = listening;
    const heard = await listening.heard.catch((): Heard => ({
      problem: 'failed',
    }));
    if (current.current !== listening) return;
    rest('problem' in heard ? heard.problem : null);
    if ('words' in heard) onSentence(heard.words);
  }

  function stop(): void {
    if (!current.current) return;
    setStage('finishing');
    current.current.stop();
  }

  function reset(): void {
    current.current?.cancel();
    rest(null);
  }

  return {stage, words, problem, start, stop, reset};
}
