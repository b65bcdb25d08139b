import {createStore, type StoreApi} from 'zustand/vanilla';

import {LIMITS} from '@domain/limits';
import {messageFor} from '@i18n/refusal';
import {RequestFailure} from '@/api/client';
import {addWalletIfNone} from '../firstWallet';
import {createLoop} from './loop';
import {movePhotos, type PhotoParts} from './photos';
import {pullNext} from './pull';
import {pushBatch} from './push';
import {requeueUnblocked} from './refused';
import {putAwayReopened} from './reopened';
import {
  readStoredStatus,
  rightDayIfWrong,
  type StoredStatus,
  type BackupStatus,
} from './status';

export interface SyncParts extends PhotoParts {
  cashWalletName(): string;
  /** Something from the server has changed what the screens should show. */
  onBooksChanged(): void;
  onPhotosChanged(): void;
}

/** On a signal too weak to carry a whole batch in time, batches shrink to this share of it. */
const SLOWEST_PACE = 1 / 64;

/** Keeps one phone's books level with the server. Each round pushes, pulls, and sets the photos moving. */
export class Sync {
  readonly status: StoreApi<BackupStatus>;
  readonly loop = createLoop(() => this.round());
  /** The photos under way. No round waits for them. */
  photos: Promise<void> | null = null;
  private readonly parts: SyncParts;
  private pace = 1;

  private constructor(parts: SyncParts, stored: StoredStatus) {
    this.parts = parts;
    this.status = createStore<BackupStatus>(() => ({
      ...stored,
      problem: null,
      photoProblem: null,
      progress: 0,
      rightDay: null,
    }));
  }

  /** Needs no network. */
  static async open(parts: SyncParts): Promise<Sync> {
    const {books} = parts;
    const stored = await readStoredStatus(books);
    // The app may have been closed in the middle of editing a refused change.
    if (stored.refused > 0)
      await books.db
        .transaction()
        .execute(tx => putAwayReopened(tx, books.timeZone));
    return new Sync(parts, stored);
  }

  /** Runs a round after every save. Gives the way to stop. */
  followSaves(): () => void {
    const {saveListeners} = this.parts.books;
    const onSave = (): void => {
      // The count shows at once, even if a round is stuck on a dead connection.
      this.report().catch(this.fail);
      this.loop.wake();
    };
    saveListeners.add(onSave);
    return () => saveListeners.delete(onSave);
  }

  private readonly fail = (error: unknown): void => {
    this.status.setState({problem: messageFor(error, 'sync.failed')});
  };

  private async report(news: Partial<BackupStatus> = {}): Promise<void> {
    this.status.setState({
      ...(await readStoredStatus(this.parts.books)),
      ...news,
    });
  }

  private async round(): Promise<boolean> {
    const {books, cashWalletName, onBooksChanged} = this.parts;
    try {
      await this.exchange();
      if (await requeueUnblocked(books)) {
        onBooksChanged();
        await this.exchange();
      }
      if (books.role === 'owner')
        await addWalletIfNone(books, cashWalletName());
      await this.report({problem: null});
      this.startPhotos();
      return true;
    } catch (error) {
      this.slowDown();
      this.fail(error);
      return false;
    }
  }

  private async exchange(): Promise<void> {
    do {
      await this.pushAll().catch(error => {
        // The pull finds the new epoch, and puts the lost ops ahead of these.
        if (!(error instanceof RequestFailure && error.code === 'restored'))
          throw error;
      });
    } while ((await this.pullAll()) === 'startedAgain');
  }

  private slowDown(): void {
    this.pace = Math.max(this.pace / 4, SLOWEST_PACE);
  }

  private speedUp(): void {
    this.pace = Math.min(this.pace * 2, 1);
  }

  private async pushAll(): Promise<void> {
    const {books, api, onBooksChanged} = this.parts;
    while (true) {
      const outcome = await pushBatch(
        books,
        api,
        Math.ceil(LIMITS.opsInPush * this.pace),
      );
      if (outcome === 'empty') return;
      this.speedUp();
      if (outcome === 'corrected') onBooksChanged();
      await this.report({problem: null});
    }
  }

  private async pullAll(): Promise<'level' | 'startedAgain'> {
    const {books, api, onBooksChanged} = this.parts;
    while (true) {
      const {page, startedAgain} = await pullNext(
        books,
        api,
        Math.ceil(LIMITS.changesInPull * this.pace),
      );
      this.speedUp();
      if (startedAgain) {
        await this.report({progress: 0});
        return 'startedAgain';
      }
      this.status.setState({
        problem: null,
        progress: page.since / page.latest,
        rightDay: rightDayIfWrong(books, page.now),
      });
      if (page.changes.length > 0) onBooksChanged();
      if (!page.more) return 'level';
    }
  }

  private startPhotos(): void {
    this.photos ??= movePhotos(this.parts, async (job, failure) => {
      if (job === 'upload')
        await this.report({
          photoProblem: failure ? messageFor(failure, 'sync.failed') : null,
        });
      else if (!failure) this.parts.onPhotosChanged();
    })
      .catch(this.fail)
      .finally(() => (this.photos = null));
  }
}
