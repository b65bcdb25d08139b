import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {isBill} from '@domain/entries';
import {hasReceipt} from '@domain/invoice';
import {canChangeEntry} from '@domain/permissions';
import type {NamedEntry} from '@domain/records';
import {EntryRow} from '@/components/ledger/EntryRow';
import {PrintTile} from '@/components/printing/PrintTile';
import {InvoiceTiles} from '@/components/sharing/InvoiceTiles';
import {ActionTile} from '@/components/ui/ActionTile';
import {RowGroup} from '@/components/ui/Card';
import {amend} from '@/data/save';
import {useOpenShop} from '@/hooks/useBooks';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {editorFor} from '@/navigation/editors';
import {ask} from '@/store/dialog';
import {showDone} from '@/store/toast';

export function EntryActions({entry}: {entry: NamedEntry}): ReactNode {
  const t = useWords();
  const {books, member} = useOpenShop();
  const {dispatch} = useNavigation();
  const {fontScale} = useWindowDimensions();

  const voiding = useTask(async () => {
    const agreed = await ask({
      title: t('entry.voidTitle'),
      message: t('entry.voidBody'),
      detail: (
        <RowGroup>
          <EntryRow entry={entry} />
        </RowGroup>
      ),
      yes: t('entry.voidIt'),
      no: t('entry.keepIt'),
      danger: true,
    });
    if (!agreed) return;
    await amend(books, 'entries', entry.id, {status: 'void'});
    showDone(t('entry.voided'));
  });

  const editor = editorFor({table: 'entries', record: entry});
  const changes = editor &&
    entry.status === 'active' &&
    canChangeEntry(member, entry) && (
      <>
        <ActionTile
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => dispatch(editor)}
        />
        <ActionTile icon={Ban} label={t('entry.void')} onPress={voiding.run} />
      </>
    );
  // A bill's five tiles fit across a small phone only while their words are the usual size.
  const inTwoRows = isBill(entry.kind) && fontScale > 1;

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {hasReceipt(entry) && <PrintTile entryId={entry.id} />}
        {isBill(entry.kind) && <InvoiceTiles entry={entry} />}
        {!inTwoRows && changes}
      </View>
      {inTwoRows && changes && (
        <View className="flex-row gap-2">{changes}</View>
      )}
    </View>
  );
}
