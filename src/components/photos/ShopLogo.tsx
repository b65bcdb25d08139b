import Store from 'lucide-react-native/icons/store';
import type {ReactNode} from 'react';
import {Image, View} from 'react-native';

import type {Shop} from '@domain/records';
import {initials} from '@domain/text';
import {useWords} from '@/hooks/useWords';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {usePhotoUri} from './usePhotoUri';

/** The shop's logo in its own shape or, with none, its initials. */
export function ShopLogo({
  shop,
  size = 56,
}: {
  shop: Pick<Shop, 'name' | 'logoUrl'>;
  size?: number;
}): ReactNode {
  const t = useWords();
  const uri = usePhotoUri(shop.logoUrl);
  const box = {width: size, height: size};
  if (uri)
    return (
      <Image
        aria-label={t('shop.logo')}
        source={{uri}}
        resizeMode="contain"
        style={box}
      />
    );
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-xl bg-accent"
      style={box}>
      {shop.name.trim() === '' ? (
        <Icon glyph={Store} tone="white" size={size / 2} />
      ) : (
        <Text
          size="figure"
          tone="white"
          allowFontScaling={false}
          style={{fontSize: size * 0.38}}>
          {initials(shop.name)}
        </Text>
      )}
    </View>
  );
}
