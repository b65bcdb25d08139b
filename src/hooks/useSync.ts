import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {BackupStatus} from '@/data/sync/status';
import type {Sync} from '@/data/sync/Sync';
import {useServices} from './useServices';

export const SyncContext = createContext<Sync | null>(null);

export function useSync(): Sync {
  const sync = useContext(SyncContext);
  if (!sync) throw new Error('No books are syncing');
  return sync;
}

/** Renders again only when what was picked changes. */
export function useBackupStatus<T>(pick: (status: BackupStatus) => T): T {
  return useStore(useSync().status, useShallow(pick));
}

/** Null if this phone has never synced. Every round, failed or not, brings it up to date. */
export function useMinutesSinceSync(): number | null {
  const {now} = useServices();
  return useBackupStatus(({syncedAt}) =>
    syncedAt === null
      ? null
      : Math.floor(Math.abs(now().getTime() - Date.parse(syncedAt)) / 60_000),
  );
}
