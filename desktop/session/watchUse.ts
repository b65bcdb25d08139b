import type {AxiosInstance} from 'axios';

import {DESKTOP_IDLE_HOURS} from '@domain/desktopSessions';

const MINUTE_MS = 60_000;
const IDLE_MS = DESKTOP_IDLE_HOURS * 60 * MINUTE_MS;

/** Tells the server when a person uses the page. It counts the idle hours itself too, for when it has no connection. */
export function watchUse(
  api: AxiosInstance,
  signal: AbortSignal,
  onIdle: () => void,
): void {
  let usedAt = Date.now();
  let toldAt = 0;

  function endIfIdle(): void {
    if (Date.now() - usedAt >= IDLE_MS) onIdle();
  }

  function noteUse(): void {
    // A computer that slept ran no timer.
    endIfIdle();
    usedAt = Date.now();
    if (usedAt - toldAt < MINUTE_MS) return;
    toldAt = usedAt;
    api.post('desktop/session/activity', {}).catch(() => (toldAt = 0));
  }

  for (const event of ['pointerdown', 'keydown', 'wheel'])
    addEventListener(event, noteUse, {signal, passive: true});
  const timer = setInterval(endIfIdle, MINUTE_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}
