import {ExpoSpeechRecognitionModule as Recogniser} from 'expo-speech-recognition';
import {Platform} from 'react-native';

import type {
  Heard,
  Speech,
  SpeechProblem,
  SpeechRequest,
} from '@/services/speech';

const PROBLEMS: Record<string, SpeechProblem> = {
  'not-allowed': 'refused',
  // Android means a missing permission by this, and iOS that dictation is off.
  'service-not-allowed': Platform.OS === 'android' ? 'refused' : 'unavailable',
  'language-not-supported': 'languageMissing',
  network: 'offline',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
};

async function findObstacle(locale: string): Promise<SpeechProblem | null> {
  if (!Recogniser.isRecognitionAvailable()) return 'unavailable';
  // Android's list is empty before version 13, so there the recogniser's own error has to tell.
  if (Platform.OS === 'ios') {
    const {locales} = await Recogniser.getSupportedLocales({});
    if (!locales.includes(locale)) return 'languageMissing';
  }
  const {granted} = await Recogniser.requestPermissionsAsync();
  return granted ? null : 'refused';
}

function recognise({locale, hints, onWords}: SpeechRequest): Promise<Heard> {
  return new Promise(resolve => {
    let settled = '';
    let words = '';
    let problem: SpeechProblem = 'silence';
    const listeners = [
      // After a pause, results start afresh.
      Recogniser.addListener('result', ({results, isFinal}) => {
        if (!results[0]?.transcript.trim()) return;
        words = `${settled} ${results[0].transcript.trim()}`.trim();
        if (isFinal) settled = words;
        onWords(words);
      }),
      Recogniser.addListener('error', ({error}) => {
        problem = PROBLEMS[error] ?? 'failed';
      }),
      // It comes last, after an error too.
      Recogniser.addListener('end', () => {
        for (const listener of listeners) listener.remove();
        resolve(words === '' ? {problem} : {words});
      }),
    ];
    Recogniser.start({
      lang: locale,
      interimResults: true,
      // Otherwise a pause would end it while the button is still held.
      continuous: true,
      contextualStrings: hints,
    });
  });
}

export const speech: Speech = {
  listen(request) {
    let stage: 'preparing' | 'listening' | 'over' = 'preparing';

    async function hear(): Promise<Heard> {
      const problem = await findObstacle(request.locale);
      if (problem) return {problem};
      if (stage === 'over') return {problem: 'silence'};
      stage = 'listening';
      const heard = await recognise(request);
      stage = 'over';
      return heard;
    }

    function end(how: 'stop' | 'abort'): void {
      if (stage === 'listening') Recogniser[how]();
      else stage = 'over';
    }

    return {heard: hear(), stop: () => end('stop'), cancel: () => end('abort')};
  },
};
