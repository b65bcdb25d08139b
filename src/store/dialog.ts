import type {ReactNode} from 'react';
import {create} from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** Shown under the message. */
  detail?: ReactNode;
  yes: string;
  /** "Cancel" unless given. */
  no?: string;
  /** Saying yes can't be undone. */
  danger?: boolean;
}

interface Asked extends Question {
  answer(yes: boolean): void;
}

/** The questions that wait for an answer. The first is on the screen. */
export const useDialog = create<{asked: Asked[]}>(() => ({asked: []}));

/** Asks in a dialog. It settles once the dialog has gone, so another may open at once. */
export function ask(question: Question): Promise<boolean> {
  return new Promise(answer =>
    useDialog.setState(({asked}) => ({
      asked: [...asked, {...question, answer}],
    })),
  );
}
