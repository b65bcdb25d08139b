import type {ComponentType} from 'react';

import type {Member} from '@domain/members';
import {can, type Action} from '@domain/permissions';
import type {MessageKey} from '@i18n/messages';
import type {IconName} from './components/Icon';
import {BillsPage} from './pages/BillsPage';
import {CashbookPage} from './pages/CashbookPage';
import {EntryPage} from './pages/EntryPage';
import {ItemStockPage} from './pages/ItemStockPage';
import {ItemsPage} from './pages/ItemsPage';
import {OverviewPage} from './pages/OverviewPage';
import {PartiesPage} from './pages/PartiesPage';
import {PartyPage} from './pages/PartyPage';
import {ReportsPage} from './pages/ReportsPage';

interface Section {
  name: IconName;
  label: MessageKey;
  /** Without it, a member is not sent every entry behind the section's figures. */
  needs?: Action;
  Whole: ComponentType;
  One?: ComponentType<{id: string}>;
}

const SECTIONS: Section[] = [
  {name: 'overview', label: 'desktop.overview', Whole: OverviewPage},
  {
    name: 'parties',
    label: 'tabs.parties',
    needs: 'seePartyBalances',
    Whole: PartiesPage,
    One: PartyPage,
  },
  {name: 'bills', label: 'desktop.bills', Whole: BillsPage, One: EntryPage},
  {
    name: 'items',
    label: 'tabs.items',
    needs: 'seeStock',
    Whole: ItemsPage,
    One: ItemStockPage,
  },
  {
    name: 'cashbook',
    label: 'tabs.cashbook',
    needs: 'seeWalletBalances',
    Whole: CashbookPage,
  },
  {
    name: 'reports',
    label: 'tabs.reports',
    needs: 'viewReports',
    Whole: ReportsPage,
  },
];

export function sectionsFor(member: Member): Section[] {
  return SECTIONS.filter(({needs}) => !needs || can(member, needs));
}
