import type {AxiosInstance} from 'axios';
import {create} from 'zustand';

import type {Day} from '@domain/days';
import type {Ledger} from '@domain/ledger';
import type {Member} from '@domain/members';

export interface Linked {
  api: AxiosInstance;
  ledger: Ledger;
  member: Member;
  today: Day;
}

type Stage =
  | {name: 'linking'; nonce: string | null}
  | {name: 'loading'; share: number}
  | ({name: 'open'} & Linked);

export type Ending = 'signedOut' | 'unlinked' | 'idle';

interface Session {
  /** The books are held nowhere else, so leaving `open` clears them. */
  stage: Stage;
  isOffline: boolean;
  /** How the last session ended. */
  ending: Ending | null;
}

export const useSession = create<Session>(() => ({
  stage: {name: 'linking', nonce: null},
  isOffline: false,
  ending: null,
}));
