import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';

import {Button} from '@/components/ui/Button';
import {RowGroup} from '@/components/ui/Card';
import {MenuRow} from '@/components/ui/MenuRow';
import {Sheet} from '@/components/ui/Sheet';
import type {WalletWithBalance} from '@/data/wallets';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import type {RouteParams} from '@/navigation/routes';
import {KIND_LOOKS} from '../walletKinds';

interface Props {
  wallets: WalletWithBalance[];
  onClose(): void;
}

/** Where the owner picks a wallet to edit, or adds one. */
export function WalletsSheet({wallets, onClose}: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const {navigate} = useNavigation();

  function openForm(params?: RouteParams['WalletForm']): void {
    onClose();
    navigate('WalletForm', params);
  }

  return (
    <Sheet title={t('cashbook.wallets')} onClose={onClose}>
      <RowGroup>
        {wallets.map(({id, kind, name, balance, payTo}) => (
          <MenuRow
            key={id}
            icon={KIND_LOOKS[kind].icon}
            label={name}
            detail={format.parts(format.money(balance), payTo)}
            onPress={() => openForm({walletId: id})}
          />
        ))}
      </RowGroup>
      <Button icon={Plus} label={t('cashbook.addWallet')} onPress={openForm} />
    </Sheet>
  );
}
