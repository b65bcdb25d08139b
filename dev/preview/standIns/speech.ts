import {create} from 'zustand';

import type {Heard, Speech, SpeechProblem} from '@/services/speech';
import {useSwitches} from '../switches';

const MS_PER_WORD = 200;

/** What the pretend microphone will hear. */
export const useSpoken = create(() => ({sentence: 'Ali ko dhai sau diye'}));

declare global {
  interface Window {
    /** How a journey speaks. */
    setSpoken(spoken: {sentence: string}): void;
  }
}

window.setSpoken = useSpoken.setState;

function findObstacle(): SpeechProblem | null {
  const {microphoneRefused, speechLanguageMissing, airplane} =
    useSwitches.getState();
  if (microphoneRefused) return 'refused';
  if (speechLanguageMissing) return 'languageMissing';
  return airplane ? 'offline' : null;
}

export const speech: Speech = {
  listen({onWords}) {
    const words = useSpoken.getState().sentence.trim();
    let count = 0;
    const timer = setInterval(
      () => onWords(words.split(' ', ++count).join(' ')),
      MS_PER_WORD,
    );
    let end: (heard: Heard) => void = () => {};
    const heard = new Promise<Heard>(resolve => {
      end = resolve;
    }).finally(() => clearInterval(timer));

    const problem = findObstacle();
    if (problem) end({problem});
    return {
      heard,
      stop: () => end(words === '' ? {problem: 'silence'} : {words}),
      cancel: () => end({problem: 'silence'}),
    };
  },
};
