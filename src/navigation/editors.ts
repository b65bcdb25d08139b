import {CommonActions, type NavigationAction} from '@react-navigation/native';

import {isBill} from '@domain/entries';
import type {Change, Entry} from '@domain/records';
import type {RouteName, RouteParams} from './routes';

function opening<Name extends RouteName>(
  name: Name,
  params: RouteParams[Name],
): NavigationAction {
  return CommonActions.navigate(name, params);
}

function entryEditor({id: entryId, kind, partyId}: Entry): NavigationAction {
  if (isBill(kind)) return opening('BillEditor', {entryId});
  if (kind === 'transfer') return opening('Transfer', {entryId});
  if (kind === 'stock_count') return opening('StockCount', {entryId});
  return opening(partyId === null ? 'CashEntry' : 'Dealing', {entryId});
}

/** What to dispatch to open a record's form. A photo has none. */
export function editorFor({table, record}: Change): NavigationAction | null {
  switch (table) {
    case 'entries':
      return entryEditor(record);
    case 'parties':
      return opening('PartyForm', {partyId: record.id});
    case 'items':
      return opening('ItemForm', {itemId: record.id});
    case 'wallets':
      return opening('WalletForm', {walletId: record.id});
    case 'shops':
      return opening('ShopDetails', undefined);
    case 'attachments':
      return null;
  }
}
