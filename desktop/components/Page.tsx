import {useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';

import type {MessageKey} from '@i18n/messages';
import {useWords} from '../language';
import {linkTo} from '../route';
import {Icon} from './Icon';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

function Heading({title}: {title: string}): ReactNode {
  const heading = useRef<HTMLHeadingElement>(null);
  // The keyboard and a screen reader go on from the top of each new view.
  useEffect(() => {
    scrollTo(0, 0);
    heading.current?.focus({preventScroll: true});
  }, []);
  return (
    <h1 ref={heading} tabIndex={-1}>
      <bdi>{title}</bdi>
    </h1>
  );
}

export function Page({title, subtitle, actions, children}: Props): ReactNode {
  return (
    <>
      <header>
        <div>
          <Heading title={title} />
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
    <div className="card blank">
      <Icon name="search" />
      <Heading title={t(why)} />
      <p>
        <a className="button" href={linkTo('overview')}>
          {t('desktop.overview')}
        </a>
      </p>
    </div>
  );
}
