import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Wording} from '@documents/wording';
import type {Shop} from '@domain/records';
import {ShopLogo} from '../photos/ShopLogo';
import {Text} from '../ui/Text';

interface Props {
  shop: Pick<Shop, 'name' | 'phone' | 'address' | 'logoUrl'>;
  wording: Wording;
}

/** The top of a statement or an invoice, on the screen. */
export function Letterhead({shop, wording: {format, typed}}: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-3 border-b-2 border-accent pb-3">
      <ShopLogo shop={shop} size={48} />
      <View className="flex-1">
        <Text size="heading">{typed(shop.name)}</Text>
        {shop.address !== '' && (
          <Text size="caption" tone="label">
            {typed(shop.address)}
          </Text>
        )}
        <Text size="caption" tone="label">
          {format.phone(shop.phone)}
        </Text>
      </View>
    </View>
  );
}
