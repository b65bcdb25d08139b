/** The view and its choices live in the address, as "#/cashbook?from=…", so Back and reload keep them. */
import {create} from 'zustand';

import type {Behind} from '@documents/reports/view';

type Choices = Partial<Record<string, string>>;

interface Route {
  section: string;
  id?: string;
  choices: Choices;
}

function readAddress(): Route {
  const [path, query] = location.hash.split('?');
  const [, section, id] = path.split('/');
  return {
    section: section || 'overview',
    id,
    choices: Object.fromEntries(new URLSearchParams(query)),
  };
}

export const useRoute = create<Route>(readAddress);

export function followAddress(): void {
  addEventListener('hashchange', () => useRoute.setState(readAddress()));
}

export function linkTo(path: string, choices: Choices = {}): string {
  const query = new URLSearchParams(
    Object.entries(choices).flatMap(([name, value]) =>
      value ? [[name, value]] : [],
    ),
  ).toString();
  return query ? `#/${path}?${query}` : `#/${path}`;
}

/** Goes to a link without adding a step for Back. */
export function replaceAddress(link: string): void {
  history.replaceState(null, '', link);
  useRoute.setState(readAddress());
}

export function choose(changed: Choices): void {
  const {section, id, choices} = useRoute.getState();
  replaceAddress(
    linkTo(id ? `${section}/${id}` : section, {...choices, ...changed}),
  );
}

export function linkBehind(behind: Behind): string {
  switch (behind.kind) {
    case 'party':
      return linkTo(`parties/${behind.id}`);
    case 'item':
      return linkTo(`items/${behind.id}`);
    case 'entry':
      return linkTo(`bills/${behind.id}`);
    case 'month':
      return linkTo('reports/cashFlow', {...behind.period});
    case 'moves':
      return linkTo('cashbook', {...behind.filter});
  }
}
