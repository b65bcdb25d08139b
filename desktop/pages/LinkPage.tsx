import type {PropsWithChildren, ReactNode} from 'react';

import {qrCode} from '@documents/qrCode';
import {LanguageChips} from '../components/Chips';
import {chooseLanguage, useLanguage, useWords} from '../language';
import {useSession} from '../session/store';

function Doorway({children}: PropsWithChildren): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const isOffline = useSession(session => session.isOffline);
  return (
    <main className="doorway">
      <header>
        <div className="shop">
          <img src="page/mark.svg" alt="" />
          <strong>{t('common.appName')}</strong>
        </div>
        <LanguageChips
          label={t('common.language')}
          value={language}
          onChange={chooseLanguage}
        />
      </header>
      {isOffline && (
        <p role="alert" className="notice">
          {t('desktop.cannotConnect')}
        </p>
      )}
      {children}
    </main>
  );
}

function Code({nonce}: {nonce: string}): ReactNode {
  const t = useWords();
  const {size, path} = qrCode(nonce);
  return (
    <svg
      role="img"
      aria-label={t('desktop.code')}
      viewBox={`0 0 ${size} ${size}`}
      shapeRendering="crispEdges">
      <path d={path} />
    </svg>
  );
}

export function LinkPage({nonce}: {nonce: string | null}): ReactNode {
  const t = useWords();
  const {ending, isOffline} = useSession();
  return (
    <Doorway>
      {ending && (
        <p role="status" className="notice">
          {t(`desktop.ended_${ending}`)}
        </p>
      )}
      <div className="card linking">
        <div>
          <h1>{t('desktop.linkTitle')}</h1>
          <p className="muted">{t('desktop.linkBody')}</p>
          <ol>
            <li>{t('desktop.step1')}</li>
            <li>
              {t('desktop.step2', {
                more: t('tabs.more'),
                link: t('settings.linkDesktop'),
              })}
            </li>
            <li>{t('desktop.step3')}</li>
          </ol>
        </div>
        <figure>
          <div className="code">
            {nonce && !isOffline && <Code nonce={nonce} />}
          </div>
          <figcaption>{t('desktop.codeRenews')}</figcaption>
        </figure>
      </div>
    </Doorway>
  );
}

export function LoadingPage({share}: {share: number}): ReactNode {
  const t = useWords();
  return (
    <Doorway>
      <div className="card blank">
        <h1>{t('desktop.loading')}</h1>
        <progress aria-label={t('desktop.loading')} value={share} />
        <p className="muted">{t('desktop.loadingBody')}</p>
      </div>
    </Doorway>
  );
}
