import {z} from 'zod';

import {amountOrZeroField, nameField, optional, problem} from '@domain/fields';
import {plainAmount} from '@domain/money';
import {payToField} from '@domain/payTo';
import {WALLET_KINDS, type Wallet, type WalletKind} from '@domain/records';
import {searchKey} from '@domain/text';

export type WalletFields = Pick<
  Wallet,
  'kind' | 'name' | 'openingBalance' | 'payTo'
>;
type TypedWallet = Record<keyof WalletFields, string> & {kind: WalletKind};

/** Every form offers wallets by name alone, so no two may share one. */
export function walletFormSchema(
  otherNames: string[],
): z.ZodType<WalletFields, TypedWallet> {
  const taken = otherNames.map(searchKey);
  return z
    .object({
      kind: z.enum(WALLET_KINDS),
      name: nameField.refine(
        name => !taken.includes(searchKey(name)),
        problem('cashbook.nameTaken'),
      ),
      openingBalance: optional(amountOrZeroField, 0),
      payTo: z.string(),
    })
    .transform((wallet, context) => {
      const payTo = payToField(wallet.kind).safeParse(wallet.payTo);
      if (payTo.success) return {...wallet, payTo: payTo.data};
      context.addIssue({
        code: 'custom',
        path: ['payTo'],
        message: payTo.error.issues[0].message,
      });
      return z.NEVER;
    });
}

export function typedWallet({
  kind,
  name,
  openingBalance,
  payTo,
}: WalletFields): TypedWallet {
  return {
    kind,
    name,
    openingBalance: openingBalance === 0 ? '' : plainAmount(openingBalance),
    payTo: payTo ?? '',
  };
}
