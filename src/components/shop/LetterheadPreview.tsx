import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {wordingFor} from '@documents/wording';
import {readPhone} from '@domain/phone';
import type {Shop} from '@domain/records';
import {tidyLine} from '@domain/text';
import {useOpenShop} from '@/hooks/useBooks';
import {useLanguage} from '@/hooks/useWords';
import {FieldFrame} from '../form/FieldFrame';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';
import {Letterhead} from './Letterhead';

/** The shop's paper as it would be with what is typed so far. It goes inside a `FormProvider`. */
export function LetterheadPreview(): ReactNode {
  const {shop, today} = useOpenShop();
  const wording = wordingFor(useLanguage(), shop, today);
  const {name, phone, address, logoUrl, closingLine} = {
    ...shop,
    ...useWatch<Shop>(),
  };
  const lastWords = tidyLine(closingLine ?? '');
  return (
    <FieldFrame label={wording.t('statements.letterhead')}>
      <Card className="gap-2.5">
        <Letterhead
          wording={wording}
          shop={{
            logoUrl,
            name: tidyLine(name),
            address: tidyLine(address),
            phone: readPhone(phone, shop.country) ?? phone,
          }}
        />
        <View className="h-2 rounded-full bg-pressed" />
        <View className="h-2 w-3/5 rounded-full bg-pressed" />
        {lastWords !== '' && (
          <Text size="caption" tone="muted" className="text-center">
            {wording.typed(lastWords)}
          </Text>
        )}
      </Card>
    </FieldFrame>
  );
}
