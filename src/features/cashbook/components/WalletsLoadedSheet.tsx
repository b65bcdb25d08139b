import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {Entry} from '@domain/records';
import {useEntryId} from '@/components/ledger/useEntryId';
import {LoadedSheet} from '@/components/ui/Sheet';
import {readWalletContext, type WalletWithBalance} from '@/data/wallets';
import {useRead} from '@/hooks/useRead';

export interface CashFormProps {
  entryId: string;
  editing?: Entry;
  /** With the balances that they have without this entry. */
  wallets: WalletWithBalance[];
  onClose(): void;
}

interface Props {
  editedId?: string;
  children(props: CashFormProps): ReactNode;
}

/** Opens a cashbook form once the wallets, and the entry that it edits, are read. */
export function WalletsLoadedSheet({editedId, children}: Props): ReactNode {
  const {goBack} = useNavigation();
  const entryId = useEntryId(editedId);
  const reading = useRead(['walletContext', entryId], books =>
    readWalletContext(books, entryId),
  );
  return (
    <LoadedSheet reading={reading} onClose={goBack}>
      {({entry, wallets}) =>
        children({
          entryId,
          editing: editedId ? entry : undefined,
          wallets,
          onClose: goBack,
        })
      }
    </LoadedSheet>
  );
}
