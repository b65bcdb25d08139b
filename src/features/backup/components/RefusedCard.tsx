import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {RowGroup} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import {
  discardRefused,
  retryRefused,
  startEditingRefused,
} from '@/data/sync/refused';
import {useOpenShop} from '@/hooks/useBooks';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {editorFor} from '@/navigation/editors';
import {ask} from '@/store/dialog';
import {canEditRefused, type RefusedRow} from '../refusedRows';
import {ChangeRow} from './ChangeRow';

export function RefusedCard({row}: {row: RefusedRow}): ReactNode {
  const {opId, code, change} = row;
  const t = useWords();
  const {books, member} = useOpenShop();
  const {dispatch} = useNavigation();
  const editor = canEditRefused(member, row) && editorFor(change);

  const retrying = useTask(() => retryRefused(books, [opId]));
  const editing = useTask(async () => {
    await startEditingRefused(books, opId);
    if (editor) dispatch(editor);
  });
  const discarding = useTask(async () => {
    const sure = await ask({
      title: t('sync.discardTitle'),
      message: t('sync.discardBody'),
      detail: (
        <RowGroup>
          <ChangeRow change={change} />
        </RowGroup>
      ),
      yes: t('common.discard'),
      danger: true,
    });
    if (sure) await discardRefused(books, opId);
  });

  return (
    <RowGroup>
      <View>
        <ChangeRow change={change} />
        <Text size="label" tone="error" className="px-4 pb-3">
          {t(code === 'lost' ? 'sync.lost' : `server.${code}`)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-5 px-4 py-1">
        <TextButton
          icon={RefreshCw}
          label={t('common.retry')}
          onPress={retrying.run}
        />
        {editor && (
          <TextButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={editing.run}
          />
        )}
        <View className="grow items-end">
          <TextButton
            tone="muted"
            label={t('common.discard')}
            onPress={discarding.run}
          />
        </View>
      </View>
    </RowGroup>
  );
}
