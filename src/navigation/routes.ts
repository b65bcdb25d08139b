import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import type {BillKind} from '@domain/bills';
import type {Day, Period} from '@domain/days';
import type {GaveOrGot} from '@domain/dealings';
import type {Paisa} from '@domain/money';
import type {Entry, PartyType} from '@domain/records';

export type PartyFilter =
  'all' | 'customers' | 'suppliers' | 'pastDue' | 'receivable' | 'payable';

export type TabParams = {
  Home: undefined;
  Parties: {filter: PartyFilter} | undefined;
  Items: undefined;
  /** Today, with all movements, unless told. */
  Cashbook: {day?: Day; only?: 'in' | 'out'; walletId?: string} | undefined;
  Reports: undefined;
  More: undefined;
};

export interface NewBillParams {
  kind: BillKind;
  partyId?: string;
  /** A first line, such as "100 of sugar". */
  line?: {itemId: string; lineTotal: Paisa};
  /** What was already typed into a walk-in sale. */
  typed?: {amount: string; paid: string; walletId: string | null};
  source?: Entry['source'];
}

/** Every screen, and what it is opened with. Features reach each other only through these. */
export type RouteParams = {
  SignIn: undefined;
  Code: {phone: string};
  ShopSetup: undefined;
  Restore: undefined;
  Removed: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Party: {partyId: string};
  PartyForm: {partyId: string} | {type: PartyType};
  Dealing: {partyId: string; direction: GaveOrGot} | {entryId: string};

  /** Bill view, and the same for every other kind of entry. */
  Entry: {entryId: string};
  BillEditor: NewBillParams | {entryId: string};
  WalkInSale: undefined;

  Item: {itemId: string};
  ItemForm: {itemId: string} | undefined;
  StockCount: {itemId: string} | {entryId: string};

  CashEntry:
    | {kind: 'payment_in' | 'payment_out'; day?: Day; walletId?: string}
    | {entryId: string};
  Transfer: {entryId: string} | undefined;
  CountCash: undefined;
  WalletForm: {walletId: string} | undefined;

  Statement: {partyId: string};
  StatementRound: undefined;

  CashFlowReport: Period;
  AgeingReport: Period;
  StockReport: Period;
  BalancesReport: Period;

  Voice: undefined;
  Scan: undefined;
  Photo: {attachmentId: string};
  Search: undefined;
  Documents: undefined;

  Backup: undefined;
  Conflict: {entryId: string};
  Staff: undefined;
  MemberForm: {memberId: string} | undefined;
  Phones: undefined;
  LinkDesktop: undefined;
  /** For the member who is signed in, unless the owner names another. */
  LinkScanner: {memberId: string} | undefined;
  /** With an entry, it is printed once a printer is chosen. */
  Printer: {entryId: string} | undefined;
  ShopDetails: undefined;
  About: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

/** What a feature's `routes.ts` exports. */
export type Routes = {
  [Name in RouteName]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** For a route that draws only a `Sheet`, over the screen that opened it. */
export const AS_SHEET: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: {backgroundColor: 'transparent'},
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
