import type {Member, Perms} from './members';
import type {Entry} from './records';

const ownerOnly = (): boolean => false;

/** What a clerk needs for each action. The owner may do them all. Screens and the server both ask here. */
const ACTIONS = {
  sell: perms => perms.sell,
  addCustomer: perms => perms.sell || perms.parties,
  collect: perms => perms.collect,
  letBalanceGo: perms => perms.collect && perms.editDelete,
  transfer: perms => perms.collect && perms.reports,
  manageParties: perms => perms.parties,
  manageStock: perms => perms.stock,
  viewReports: perms => perms.reports,
  editEntries: perms => perms.editDelete,

  // A figure shows only on a phone that is sent every entry behind it.
  seePartyBalances: perms => perms.parties || perms.reports,
  seeStock: perms => perms.stock || perms.reports,
  seeWalletBalances: perms => perms.reports,

  deleteParties: ownerOnly,
  changeOpeningFigures: ownerOnly,
  manageWallets: ownerOnly,
  manageShop: ownerOnly,
  manageStaff: ownerOnly,
} satisfies Record<string, (perms: Perms) => boolean>;

export type Action = keyof typeof ACTIONS;
export type Actor = Pick<Member, 'role' | 'perms'>;

export function can(member: Actor, action: Action): boolean {
  return member.role === 'owner' || ACTIONS[action](member.perms);
}

type EntrySort = Pick<Entry, 'kind' | 'reason'>;

function actionFor({kind, reason}: EntrySort): Action {
  switch (kind) {
    case 'sale':
      return 'sell';
    case 'purchase':
    case 'stock_count':
      return 'manageStock';
    case 'transfer':
      return 'transfer';
    default:
      return reason === 'discount' ? 'letBalanceGo' : 'collect';
  }
}

export function canCreateEntry(member: Actor, entry: EntrySort): boolean {
  return can(member, actionFor(entry));
}

/** Editing and voiding. */
export function canChangeEntry(member: Actor, entry: EntrySort): boolean {
  return can(member, 'editEntries') && canCreateEntry(member, entry);
}
