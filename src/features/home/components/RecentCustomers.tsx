import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {Avatar} from '@/components/ui/Avatar';
import {SideScroll} from '@/components/ui/SideScroll';
import {Text} from '@/components/ui/Text';
import type {PartySummary} from '@/data/parties';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

/** The customers who were in last, each one tap from their account. */
export function RecentCustomers({
  customers,
}: {
  customers: PartySummary[];
}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const {navigate} = useNavigation();
  if (customers.length === 0) return null;
  return (
    <SideScroll>
      {customers.map(({id, name, phone, sharesName}) => {
        const number = sharesName && phone ? format.phone(phone) : null;
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={format.parts(t('home.openAccount', {name}), number)}
            onPress={() => navigate('Party', {partyId: id})}
            className="min-w-20 items-center gap-1 active:opacity-60">
            <Avatar name={name} />
            <Text size="tag" numberOfLines={1} className="max-w-[88px]">
              {name}
            </Text>
            {number ? (
              <Text size="tab" tone="muted">
                {number}
              </Text>
            ) : null}
          </Pressable>
        );
      })}
    </SideScroll>
  );
}
