import type {ReactNode} from 'react';

import {fetchMembers, fetchPhones} from '@/api/staff';
import {RowGroup} from '@/components/ui/Card';
import {FromServer} from '@/components/ui/FromServer';
import {Screen} from '@/components/ui/Screen';
import {useServerRead} from '@/hooks/useServerRead';
import {useWords} from '@/hooks/useWords';
import {PhoneRow} from '../components/PhoneRow';

export function PhonesScreen(): ReactNode {
  const t = useWords();
  const reading = useServerRead('phones', api =>
    Promise.all([fetchMembers(api), fetchPhones(api)]),
  );
  return (
    <Screen title={t('staff.phones')}>
      <FromServer reading={reading}>
        {([members, phones]) => (
          <RowGroup>
            {members.flatMap(member =>
              phones
                .filter(phone => phone.memberId === member.id)
                .map(phone => (
                  <PhoneRow key={phone.id} phone={phone} member={member} />
                )),
            )}
          </RowGroup>
        )}
      </FromServer>
    </Screen>
  );
}
