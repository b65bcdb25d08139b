import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import type {Wallet} from '@domain/records';
import {FieldFrame, type FrameProps} from '../form/FieldFrame';
import type {Bound} from '../form/fields';
import {Chips} from '../ui/Chips';

interface Props extends FrameProps {
  wallets: Wallet[];
  onChosen?(walletId: string): void;
}

export function WalletField<Typed extends FieldValues, Read>({
  control,
  name,
  wallets,
  onChosen,
  ...frame
}: Bound<Typed, Read> & Props): ReactNode {
  const {field} = useController({control, name});
  return (
    <FieldFrame {...frame}>
      <Chips<string>
        label={frame.label}
        choices={wallets.map(each => ({value: each.id, label: each.name}))}
        value={field.value}
        onChange={walletId => {
          field.onChange(walletId);
          onChosen?.(walletId);
        }}
      />
    </FieldFrame>
  );
}
