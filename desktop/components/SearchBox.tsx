import {useDeferredValue, type ReactNode} from 'react';

import {choose, useRoute} from '../route';
import {Icon} from './Icon';

const useTyped = (): string => useRoute(route => route.choices.search ?? '');

/** What to search for. It lags behind the box, so that a long list never slows the typing. */
export function useSearch(): string {
  return useDeferredValue(useTyped());
}

export function SearchBox({label}: {label: string}): ReactNode {
  return (
    <label className="search">
      <Icon name="search" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={useTyped()}
        onChange={event => choose({search: event.target.value})}
      />
    </label>
  );
}
