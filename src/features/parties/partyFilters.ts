import type {MessageKey} from '@i18n/messages';
import type {PartySummary} from '@/data/parties';
import type {PartyFilter} from '@/navigation/routes';

export const FILTERS: Record<
  PartyFilter,
  {label: MessageKey; keeps(party: PartySummary): boolean}
> = {
  all: {label: 'common.all', keeps: () => true},
  customers: {
    label: 'parties.customers',
    keeps: party => party.type === 'customer',
  },
  suppliers: {
    label: 'parties.suppliers',
    keeps: party => party.type === 'supplier',
  },
  pastDue: {label: 'ledger.pastDue', keeps: party => party.pastDue !== 0},
  receivable: {label: 'ledger.receivable', keeps: party => party.balance > 0},
  payable: {label: 'ledger.payable', keeps: party => party.balance < 0},
};

const USUAL: PartyFilter[] = ['all', 'customers', 'suppliers', 'pastDue'];

/** The chips over the list. A filter that Home opened goes first, so that it is in view. */
export function filtersOffered(chosen: PartyFilter): PartyFilter[] {
  return USUAL.includes(chosen) ? USUAL : [chosen, ...USUAL];
}
