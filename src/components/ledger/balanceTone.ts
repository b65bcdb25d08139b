import type {Paisa} from '@domain/money';
import type {TextTone} from '../ui/Text';

/** Green when the party owes the shop, and red when the shop owes the party. */
export function balanceTone(balance: Paisa): TextTone {
  if (balance === 0) return 'muted';
  return balance > 0 ? 'good' : 'bad';
}

/** The same, on the dark card. */
export function brightBalanceTone(balance: Paisa): TextTone {
  if (balance === 0) return 'white';
  return balance > 0 ? 'goodBright' : 'badBright';
}
