import type {ReactNode} from 'react';

import {initials} from '@domain/text';
import {useBooks, useLogo} from '../books';
import {chooseLanguage} from '../language';
import {linkTo, useRoute} from '../route';
import {sectionsFor} from '../sections';
import {signOut} from '../session/run';
import {useSession} from '../session/store';
import {LanguageChips} from './Chips';
import {Icon} from './Icon';

export function Sidebar(): ReactNode {
  const {
    t,
    format,
    language,
    ledger: {shop},
    member,
  } = useBooks();
  const logo = useLogo();
  const current = useRoute(route => route.section);
  const isOffline = useSession(session => session.isOffline);
  return (
    <aside className="sidebar">
      <div className="shop">
        {logo ? (
          <img src={logo} alt={t('desktop.logo')} />
        ) : (
          <span aria-hidden className="initials">
            {initials(shop.name)}
          </span>
        )}
        <strong>
          <bdi>{shop.name}</bdi>
        </strong>
      </div>
      <nav>
        {sectionsFor(member).map(({name, label}) => (
          <a
            key={name}
            href={linkTo(name)}
            aria-current={name === current && 'page'}>
            <Icon name={name} />
            {t(label)}
          </a>
        ))}
      </nav>
      <p className={isOffline ? 'connection late' : 'connection good'}>
        {t(isOffline ? 'desktop.notLive' : 'desktop.live')}
      </p>
      <LanguageChips
        label={t('common.language')}
        value={language}
        onChange={chooseLanguage}
      />
      <p className="muted">
        {t('desktop.readingAs', {
          name: member.name ?? format.phone(member.phone),
        })}
      </p>
      <button onClick={signOut}>
        <Icon name="signOut" />
        {t('desktop.signOut')}
      </button>
    </aside>
  );
}
