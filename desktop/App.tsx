import {useLayoutEffect, type ReactNode} from 'react';

import {directionOf} from '@domain/languages';
import {useLanguage} from './language';
import {LinkPage, LoadingPage} from './pages/LinkPage';
import {useSession} from './session/store';
import {Shell} from './Shell';

export function App(): ReactNode {
  const language = useLanguage();
  const stage = useSession(session => session.stage);

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = directionOf(language);
  }, [language]);

  switch (stage.name) {
    case 'linking':
      return <LinkPage nonce={stage.nonce} />;
    case 'loading':
      return <LoadingPage share={stage.share} />;
    case 'open':
      return <Shell linked={stage} />;
  }
}
