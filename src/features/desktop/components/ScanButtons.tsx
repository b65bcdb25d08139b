import {useNavigation} from '@react-navigation/native';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import {useState, type ReactNode} from 'react';

import type {Member} from '@domain/members';
import {MemberRow} from '@/components/staff/MemberRow';
import {Button} from '@/components/ui/Button';
import {RowGroup} from '@/components/ui/Card';
import {Sheet} from '@/components/ui/Sheet';
import {TextButton} from '@/components/ui/TextButton';
import {useWords} from '@/hooks/useWords';

/** Opens the scanner, for the member's own computer or, if they are the owner, a clerk's. */
export function ScanButtons({clerks}: {clerks: Member[]}): ReactNode {
  const t = useWords();
  const navigation = useNavigation();
  const [choosingClerk, setChoosingClerk] = useState(false);

  function scanFor(memberId: string): void {
    setChoosingClerk(false);
    navigation.navigate('LinkScanner', {memberId});
  }

  return (
    <>
      <Button
        icon={ScanQrCode}
        label={t('linking.scan')}
        onPress={() => navigation.navigate('LinkScanner')}
      />
      {clerks.length > 0 && (
        <TextButton
          label={t('linking.forStaff')}
          onPress={() => setChoosingClerk(true)}
        />
      )}
      {choosingClerk && (
        <Sheet
          title={t('linking.whoUses')}
          onClose={() => setChoosingClerk(false)}>
          <RowGroup>
            {clerks.map(clerk => (
              <MemberRow
                key={clerk.id}
                member={clerk}
                onPress={() => scanFor(clerk.id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
