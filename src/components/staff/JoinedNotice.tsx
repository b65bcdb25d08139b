import Store from 'lucide-react-native/icons/store';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {readValue, writeValue} from '@/data/keptValues';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {Notice} from '../ui/Notice';
import {TextButton} from '../ui/TextButton';
import {useLeaveShop} from './useLeaveShop';

const ACCEPTED = 'joiningAccepted';

/** Any owner can invite any number, so a clerk is told whose book this is until they accept it. */
export function JoinedNotice(): ReactNode {
  const t = useWords();
  const {books, shop, member, colleagues, format} = useOpenShop();
  const accepted = useRead(
    [ACCEPTED],
    ({db}) => readValue<true>(db, ACCEPTED),
    {
      enabled: member.role === 'staff',
    },
  );
  const leaving = useLeaveShop();
  const accepting = useTask(async () => {
    await writeValue(books.db, ACCEPTED, true);
    accepted.refetch();
  });

  const owner = colleagues.find(({role}) => role === 'owner');
  if (accepted.data !== null || !owner) return null;
  return (
    <Notice
      wash="good"
      icon={Store}
      text={t('staff.joined', {
        shop: shop.name,
        phone: format.phone(owner.phone),
      })}>
      <View className="flex-row flex-wrap gap-x-5 self-stretch">
        <TextButton label={t('staff.stay')} onPress={accepting.run} />
        <TextButton
          tone="label"
          label={t('staff.leave')}
          onPress={leaving.run}
        />
      </View>
    </Notice>
  );
}
