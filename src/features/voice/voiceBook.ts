import type {Wallet} from '@domain/records';
import type {Books} from '@/data/books';
import {listItems, type StockedItem} from '@/data/items';
import {listParties, type PartySummary} from '@/data/parties';
import {listWallets} from '@/data/wallets';

/** All that a sentence can be about. */
export interface VoiceBook {
  parties: PartySummary[];
  items: StockedItem[];
  wallets: Wallet[];
}

export async function readVoiceBook(books: Books): Promise<VoiceBook> {
  return {
    parties: await listParties(books),
    items: await listItems(books),
    wallets: await listWallets(books),
  };
}
