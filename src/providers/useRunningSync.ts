import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {AppState} from 'react-native';

import {TRANSLATORS} from '@i18n/translate';
import {createApi} from '@/api/client';
import {PHOTOS_KEY} from '@/components/photos/usePhotoUri';
import {Sync} from '@/data/sync/Sync';
import {useOpenShop} from '@/hooks/useBooks';
import {refreshReads} from '@/hooks/useRead';
import {useServices} from '@/hooks/useServices';
import {useToken} from '@/store/session';
import {useSettings} from '@/store/settings';

/** Runs the open books' sync loop for as long as the caller is mounted. Null for the moment that it takes to start. */
export function useRunningSync(): Sync | null {
  const queries = useQueryClient();
  const {serverUrl, photoFiles, network} = useServices();
  const {books} = useOpenShop();
  const {showBoundary} = useErrorBoundary();
  const [sync, setSync] = useState<Sync | null>(null);

  useEffect(() => {
    const ending = new AbortController();
    const opening = Sync.open({
      books,
      photoFiles,
      api: createApi(serverUrl, useToken.getState().token, ending.signal),
      cashWalletName: () =>
        TRANSLATORS[useSettings.getState().language]('shop.cashWallet'),
      onBooksChanged: () => refreshReads(queries),
      onPhotosChanged: () => queries.invalidateQueries({queryKey: PHOTOS_KEY}),
    });
    opening.then(setSync, showBoundary);
    return () => ending.abort();
  }, [books, photoFiles, serverUrl, queries, showBoundary]);

  useEffect(() => {
    if (!sync) return;
    const {loop} = sync;
    const stopFollowingSaves = sync.followSaves();
    const stopWatching = network.watch(loop.wake);
    const returning = AppState.addEventListener('change', state => {
      loop.setRepeating(state !== 'background');
      if (state === 'active') loop.wake();
    });
    loop.setRepeating(true);
    loop.wake();
    return () => {
      stopFollowingSaves();
      stopWatching();
      returning.remove();
      loop.setRepeating(false);
    };
  }, [sync, network]);

  return sync;
}
