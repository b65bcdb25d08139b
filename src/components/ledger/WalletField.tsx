import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';

import type {Wallet} from '@domain/records';
import {ChoiceField, type Bound, type ChoiceProps} from '../form/fields';

interface Props extends Omit<ChoiceProps, 'choices'> {
  wallets: Wallet[];
}

export function WalletField<Typed extends FieldValues, Read>({
  wallets,
  ...props
}: Bound<Typed, Read> & Props): ReactNode {
  const choices = wallets.map(({id, name}) => ({value: id, label: name}));
  return <ChoiceField choices={choices} {...props} />;
}
