import type {PropsWithChildren, ReactNode} from 'react';

import {useWords} from '../language';
import {Icon, type IconName} from './Icon';

export interface BlankProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** Stands where there is nothing to show. */
export function Blank({icon, title, message, children}: BlankProps): ReactNode {
  return (
    <div className="card blank">
      <Icon name={icon} />
      <h2>{title}</h2>
      {message && <p className="muted">{message}</p>}
      {children}
    </div>
  );
}

export function NoMatch(): ReactNode {
  const t = useWords();
  return (
    <Blank
      icon="search"
      title={t('common.noMatchTitle')}
      message={t('common.noMatchBody')}
    />
  );
}
