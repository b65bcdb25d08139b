import {useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';

import type {MessageKey} from '@i18n/messages';
import {useWords} from '../language';
import {linkTo} from '../route';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function Page({title, subtitle, actions, children}: Props): ReactNode {
  const heading = useRef<HTMLHeadingElement>(null);
  // The keyboard and a screen reader go on from the top of each new view.
  useEffect(() => {
    scrollTo(0, 0);
    heading.current?.focus({preventScroll: true});
  }, []);
  return (
    <>
      <header>
        <div>
          <h1 ref={heading} tabIndex={-1}>
            <bdi>{title}</bdi>
          </h1>
          {subtitle && <p className="muted">{subtitle}</p>}
        </div>
        {actions}
      </header>
      {children}
    </>
  );
}

/** For an address that leads nowhere, or not for this member. */
export function DeadEnd({why}: {why: MessageKey}): ReactNode {
  const t = useWords();
  return (
    <Page title={t(why)}>
      <p>
        <a className="button" href={linkTo('overview')}>
          {t('desktop.overview')}
        </a>
      </p>
    </Page>
  );
}
