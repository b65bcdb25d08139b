import type {Paisa} from '@domain/money';
import type {Format} from '@i18n/format';
import type {Translate} from '@i18n/translate';
import {shortName} from '@/components/ledger/shortName';
import type {ScanKind} from './scanForm';

interface Effects {
  kind: ScanKind;
  total: Paisa;
  /** Null when no balance moves. */
  partyName: string | null;
  /** Null when no money moves. */
  walletName: string | null;
  offersItems: boolean;
}

/** What saving would do, as a sentence each. */
export function outcomeWords(
  {kind, total, partyName, walletName, offersItems}: Effects,
  t: Translate,
  format: Format,
): Record<'balance' | 'wallet' | 'stock', string> {
  const amount = format.money(total);
  const comesIn = kind === 'sale' || kind === 'payment_in';
  return {
    balance:
      partyName === null
        ? t('scanner.balanceSame')
        : t(`scanner.effect_${kind}`, {amount, name: shortName(partyName)}),
    wallet:
      walletName === null
        ? t('scanner.walletSame')
        : t(comesIn ? 'scanner.walletIn' : 'scanner.walletOut', {
            amount,
            name: walletName,
          }),
    stock: t(offersItems ? 'scanner.stockIfItems' : 'scanner.stockSame'),
  };
}
