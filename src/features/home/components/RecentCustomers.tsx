import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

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
          <View key={id} className="items-center">
            <Pressable
              role="button"
              aria-label={format.parts(t('home.openAccount', {name}), number)}
              onPress={() => navigate('Party', {partyId: id})}
              className="min-w-[72px] items-center gap-1 rounded-2xl pb-1 pt-[52px] active:bg-border">
              <Text size="tag" numberOfLines={1} className="max-w-[88px]">
                {name}
              </Text>
              {number ? (
                <Text size="tab" tone="muted">
                  {number}
                </Text>
              ) : null}
            </Pressable>
            {/* Laid over the button, so that its initials are no part of the button's words. */}
            <View pointerEvents="none" className="absolute top-1">
              <Avatar name={name} />
            </View>
          </View>
        );
      })}
    </SideScroll>
  );
}
