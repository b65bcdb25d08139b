import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';

import {RowGroup} from '@/components/ui/Card';
import {MenuRow} from '@/components/ui/MenuRow';
import {Sheet} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {deleteParty} from '@/data/deleteParty';
import type {PartyAccount} from '@/data/parties';
import {useBooks, useCan} from '@/hooks/useBooks';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {ask} from '@/store/dialog';
import {showDone} from '@/store/toast';

export function PartyMenu({
  account: {party, balance},
  onClose,
}: {
  account: PartyAccount;
  onClose(): void;
}): ReactNode {
  const t = useWords();
  const books = useBooks();
  const can = useCan();
  const navigation = useNavigation();
  const {name} = party;

  function edit(): void {
    onClose();
    navigation.navigate('PartyForm', {partyId: party.id});
  }

  const deleting = useTask(async () => {
    const sure = await ask({
      title: t('parties.deleteTitle', {name}),
      message: t('parties.deleteBody'),
      yes: t('common.delete'),
      danger: true,
    });
    if (!sure) return;
    await deleteParty(books, party.id);
    showDone(t('parties.deleted', {name}));
    navigation.goBack();
  });

  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        <MenuRow icon={Pencil} label={t('common.edit')} onPress={edit} />
        {can('deleteParties') && balance === 0 && (
          <MenuRow
            danger
            icon={Trash}
            label={t('common.delete')}
            onPress={deleting.run}
          />
        )}
      </RowGroup>
      {can('deleteParties') && balance !== 0 && (
        <Text size="caption" tone="muted">
          {t('parties.settleToDelete')}
        </Text>
      )}
    </Sheet>
  );
}
