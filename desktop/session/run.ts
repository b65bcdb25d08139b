import {replaceAddress} from '../route';
import {apiFor} from './api';
import {followBooks} from './followBooks';
import {useSession, type Ending} from './store';
import {waitForLink} from './waitForLink';
import {watchUse} from './watchUse';

/** The token outlives a reload but not its tab, since the computer may be shared. */
const TOKEN_KEY = 'token';

let current = new AbortController();

/** Takes the books off the screen, and drops any answer that is still on its way. */
function end(ending: Ending): void {
  if (current.signal.aborted) return;
  current.abort();
  sessionStorage.removeItem(TOKEN_KEY);
  useSession.setState({stage: {name: 'linking', nonce: null}, ending});
  replaceAddress('#/');
}

export function signOut(): void {
  const api = apiFor(sessionStorage.getItem(TOKEN_KEY) ?? undefined);
  end('signedOut');
  // With no connection the token is forgotten all the same, and its session expires by itself.
  api.delete('desktop/session').catch(() => {});
}

/** Links, shows the books until the session ends, and starts again. */
export async function runSessions(): Promise<void> {
  for (;;) {
    const token = sessionStorage.getItem(TOKEN_KEY) ?? (await waitForLink());
    sessionStorage.setItem(TOKEN_KEY, token);
    current = new AbortController();
    const api = apiFor(token, current.signal);
    watchUse(api, current.signal, () => end('idle'));
    try {
      for (;;) await followBooks(api);
    } catch {
      end('unlinked');
    }
  }
}
