import {z} from 'zod';

import type {LinkedDesktop} from '@domain/desktopSessions';
import {answerOf, type Api} from './client';
import {doneShape, rowShape} from './shapes';

export function fetchDesktops(api: Api): Promise<LinkedDesktop[]> {
  return answerOf(
    api.get<LinkedDesktop[]>('/desktop/sessions'),
    z.array(rowShape),
  );
}

export async function linkDesktop(
  api: Api,
  nonce: string,
  memberId?: string,
): Promise<void> {
  await answerOf(api.post('/desktop/link', {nonce, memberId}), rowShape);
}

export async function revokeDesktop(
  api: Api,
  sessionId: string,
): Promise<void> {
  await answerOf(api.delete(`/desktop/sessions/${sessionId}`), doneShape);
}
