import {useState, type ReactNode} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import type {Shop} from '@domain/records';
import {useWords} from '@/hooks/useWords';
import {LineField, PhoneField} from '../form/fields';
import {LOGO_SIZES} from '../photos/keepPhoto';
import {PhotoSources} from '../photos/PhotoSources';
import {ShopLogo} from '../photos/ShopLogo';
import {Sheet} from '../ui/Sheet';
import {TextButton} from '../ui/TextButton';

/** The fields that setting up a shop and editing it share. It goes inside a `FormProvider`. */
export function ShopFields(): ReactNode {
  const t = useWords();
  const {control} =
    useFormContext<Pick<Shop, 'name' | 'phone' | 'address' | 'logoUrl'>>();
  const {field: logo} = useController({control, name: 'logoUrl'});
  const name = useWatch({control, name: 'name'});
  const [choosing, setChoosing] = useState(false);

  function takeLogo(storagePath: string): void {
    logo.onChange(storagePath);
    setChoosing(false);
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-4">
        <ShopLogo shop={{name, logoUrl: logo.value}} />
        <TextButton
          label={t(logo.value ? 'shop.changeLogo' : 'shop.addLogo')}
          onPress={() => setChoosing(true)}
        />
        {logo.value !== null && (
          <TextButton
            tone="muted"
            label={t('common.remove')}
            onPress={() => logo.onChange(null)}
          />
        )}
      </View>
      <LineField
        control={control}
        name="name"
        label={t('shop.name')}
        autoCapitalize="words"
      />
      <PhoneField control={control} name="phone" label={t('shop.phone')} />
      <LineField
        control={control}
        name="address"
        label={t('shop.address')}
        placeholder={t('common.optional')}
      />
      {choosing && (
        <Sheet title={t('shop.logo')} onClose={() => setChoosing(false)}>
          <PhotoSources sizes={LOGO_SIZES} onKept={takeLogo} />
        </Sheet>
      )}
    </>
  );
}
