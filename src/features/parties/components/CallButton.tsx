import Phone from 'lucide-react-native/icons/phone';
import type {ReactNode} from 'react';

import {IconButton} from '@/components/ui/IconButton';
import {readRecord} from '@/data/records';
import {useBooks} from '@/hooks/useBooks';
import {useServices} from '@/hooks/useServices';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {showFailure} from '@/store/toast';

export function CallButton({partyId}: {partyId: string}): ReactNode {
  const t = useWords();
  const {db} = useBooks();
  const {dial} = useServices();
  const calling = useTask(
    async () => {
      const {phone} = await readRecord(db, 'parties', partyId);
      if (phone) await dial(phone);
    },
    error => showFailure(error, 'parties.callFailed'),
  );
  return (
    <IconButton icon={Phone} label={t('parties.call')} onPress={calling.run} />
  );
}
