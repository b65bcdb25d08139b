import {
  LINK_CODE_SECONDS,
  type DesktopState,
  type NewDesktopSession,
} from '@domain/desktopSessions';
import {apiFor, keepAsking, pause} from './api';
import {useSession} from './store';

/** A code is replaced halfway through its life, so whoever has just scanned it still has time to say yes. */
const SHOWN_FOR_MS = (LINK_CODE_SECONDS * 1000) / 2;

/** Shows one QR code after another until a phone links one, and gives its token. */
export async function waitForLink(): Promise<string> {
  const waiting = new Set<string>();
  let shownAt = 0;
  for (;;) {
    if (waiting.size === 0 || Date.now() - shownAt > SHOWN_FOR_MS) {
      const {nonce, token} = await keepAsking(() =>
        apiFor().post<NewDesktopSession>('desktop/sessions', {}),
      );
      waiting.add(token);
      shownAt = Date.now();
      useSession.setState({stage: {name: 'linking', nonce}});
    }
    await pause();
    for (const token of waiting) {
      const {status} = await keepAsking(() =>
        apiFor(token).get<DesktopState>('desktop/session'),
      );
      if (status === 'linked') return token;
      if (status !== 'pending') waiting.delete(token);
    }
  }
}
