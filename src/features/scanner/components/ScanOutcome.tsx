import Package from 'lucide-react-native/icons/package';
import UserRound from 'lucide-react-native/icons/user-round';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {partyEffect} from '@domain/entries';
import {amountField} from '@domain/fields';
import type {Paisa} from '@domain/money';
import type {Party, Wallet} from '@domain/records';
import {BalanceAfter} from '@/components/ledger/BalanceAfter';
import {BeforeOpeningNotice} from '@/components/ledger/BeforeOpeningNotice';
import {Card} from '@/components/ui/Card';
import {Icon, type Glyph} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useCan, useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {outcomeWords} from '../outcomeWords';
import {kindOf, moneyOf, movesBalance, type TypedScan} from '../scanForm';

interface Props {
  scan: TypedScan;
  /** Null while no party is chosen. */
  account: {party: Party; balance: Paisa} | null;
  wallets: Wallet[];
  /** The form offers to add items after saving. */
  offersItems: boolean;
}

/** What saving would do to the balance, the wallet and the stock, once enough is filled in to say. */
export function ScanOutcome({
  scan,
  account,
  wallets,
  offersItems,
}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const format = useFormat();
  const kind = kindOf(scan);
  const total = amountField.safeParse(scan.amount).data;
  if (kind === null || total === undefined || (movesBalance(scan) && !account))
    return null;

  const {paid, walletId} = moneyOf(scan, total);
  const moved = movesBalance(scan) ? account : null;
  const partyName = moved?.party.name ?? null;
  const walletName =
    wallets.find(wallet => wallet.id === walletId)?.name ?? null;
  const words = outcomeWords(
    {kind, total, partyName, walletName, offersItems},
    t,
    format,
  );

  return (
    <>
      {moved && <BeforeOpeningNotice party={moved.party} date={scan.date} />}
      <Card className="gap-2">
        <Effect icon={UserRound} text={words.balance} />
        <Effect icon={WalletIcon} text={words.wallet} />
        <Effect icon={Package} text={words.stock} />
        {moved && can('seePartyBalances') && (
          <BalanceAfter
            name={moved.party.name}
            balance={
              moved.balance + partyEffect({kind, total, paid, status: 'active'})
            }
          />
        )}
      </Card>
    </>
  );
}

function Effect({icon, text}: {icon: Glyph; text: string}): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon glyph={icon} tone="accent" size={18} />
      <Text size="label" tone="label" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
