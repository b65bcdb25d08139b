import Share2 from 'lucide-react-native/icons/share-2';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactNode} from 'react';

import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {RowGroup} from '@/components/ui/Card';
import {List} from '@/components/ui/List';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {discardUnsent, wipeBooks} from '@/data/sync/wipe';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useServices} from '@/hooks/useServices';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {ask} from '@/store/dialog';
import {useSession} from '@/store/session';
import {changesAsText} from '../changeWords';
import {ChangeRow} from '../components/ChangeRow';

/** Tells a member that they no longer work in the shop, wipes its books, and lets them pass on what was never sent. */
export function RemovedScreen(): ReactNode {
  const t = useWords();
  const {photoFiles, sharing} = useServices();
  const {books, shop, format} = useOpenShop();
  const wiping = useRead(['wipe'], () => wipeBooks(books, photoFiles));
  const unsent = wiping.data ?? [];
  const hasUnsent = unsent.length > 0;

  const passingOn = useTask(() =>
    sharing.text(
      `${t('sync.unsentHeading', {shop: shop.name})}\n\n${changesAsText(unsent, t, format)}`,
    ),
  );
  const leaving = useTask(async () => {
    const question = {
      title: t('sync.finishTitle'),
      message: t('sync.finishBody'),
      yes: t('common.delete'),
      danger: true,
    };
    if (hasUnsent && !(await ask(question))) return;
    await discardUnsent(books);
    useSession.setState({removedFrom: null});
  });

  return (
    <Screen
      root
      fixed
      title={shop.name}
      footer={
        wiping.data && (
          <>
            {hasUnsent && (
              <Button
                icon={Share2}
                label={t('sync.shareAsText')}
                onPress={passingOn.run}
              />
            )}
            <Button
              look={hasUnsent ? 'secondary' : 'primary'}
              label={t('common.done')}
              onPress={leaving.run}
            />
          </>
        )
      }>
      <List
        reading={wiping}
        rows={wiping.data}
        keyOf={change => change.record.id}
        renderRow={change => (
          <RowGroup>
            <ChangeRow change={change} />
          </RowGroup>
        )}
        header={
          <>
            <Blank
              icon={UserX}
              title={t('sync.removedTitle')}
              message={wiping.data && t('sync.removedBody')}
            />
            {hasUnsent && (
              <Notice
                wash="late"
                text={t('sync.removedUnsent', {count: unsent.length})}
              />
            )}
          </>
        }
        empty={null}
      />
    </Screen>
  );
}
