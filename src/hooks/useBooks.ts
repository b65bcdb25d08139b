import {createContext, useContext} from 'react';

import type {Day} from '@domain/days';
import type {Colleague, Member} from '@domain/members';
import {can, type Action} from '@domain/permissions';
import type {Shop} from '@domain/records';
import type {Format} from '@i18n/format';
import type {Books} from '@/data/books';

export interface OpenShop {
  books: Books;
  shop: Shop;
  member: Member;
  colleagues: Colleague[];
  today: Day;
  format: Format;
}

export const OpenShopContext = createContext<OpenShop | null>(null);

export function useOpenShop(): OpenShop {
  const open = useContext(OpenShopContext);
  if (!open) throw new Error('No books are open');
  return open;
}

export function useBooks(): Books {
  return useOpenShop().books;
}

export function useFormat(): Format {
  return useOpenShop().format;
}

/** Whether the signed-in member may do something. */
export function useCan(): (action: Action) => boolean {
  const {member} = useOpenShop();
  return action => can(member, action);
}
