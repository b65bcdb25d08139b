import {create} from 'zustand';

import type {MessageKey} from '@i18n/messages';
import {messageFor} from '@i18n/refusal';
import {TRANSLATORS} from '@i18n/translate';
import {useSettings} from './settings';

export interface Toast {
  text: string;
  tone: 'done' | 'failed';
}

export const useToast = create<{toast: Toast | null}>(() => ({toast: null}));

/** Acknowledges something without getting in the way of the next tap. */
export function showDone(text: string): void {
  useToast.setState({toast: {text, tone: 'done'}});
}

/** Takes a failure's toast away, where it would seem to be about what comes next. */
export function clearFailure(): void {
  if (useToast.getState().toast?.tone === 'failed')
    useToast.setState({toast: null});
}

export function showFailure(
  error: unknown,
  otherwise: MessageKey = 'problems.saveFailed',
): void {
  const t = TRANSLATORS[useSettings.getState().language];
  useToast.setState({
    toast: {text: t(messageFor(error, otherwise)), tone: 'failed'},
  });
}
