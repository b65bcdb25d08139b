import type {Instant} from './days';
import type {Membership} from './members';

/** How long a QR code can be linked. */
export const LINK_CODE_SECONDS = 120;
/** How long a linked computer stays linked with nobody using it. */
export const DESKTOP_IDLE_HOURS = 12;

/** Starts every nonce, so that a phone can tell our QR code from a packet's without asking the server. */
export const NONCE_PREFIX = 'jamabaki-';

export function isLinkCode(scanned: string): boolean {
  return new RegExp(`^${NONCE_PREFIX}[\\w-]{43}$`).test(scanned);
}

/** The answer to `POST /desktop/sessions`. The QR code holds only the nonce. */
export interface NewDesktopSession {
  id: string;
  nonce: string;
  token: string;
}

/** `revoked` and `expired` are final. */
export type DesktopStatus = 'pending' | 'linked' | 'revoked' | 'expired';

/** What the `/desktop/session` routes tell a computer about its own session. */
export interface DesktopState {
  status: DesktopStatus;
}

/** The answer to `GET /me` for a linked computer, which makes no bills. */
export interface DesktopMe extends Omit<Membership, 'billLetter'> {
  phone: string;
  billLetter: null;
}

/** A row of `GET /desktop/sessions`. */
export interface LinkedDesktop {
  id: string;
  shopId: string;
  memberId: string;
  status: DesktopStatus;
  /** "Chrome" */
  browser: string | null;
  /** "Windows" */
  system: string | null;
  createdAt: Instant;
  lastUsedAt: Instant;
  expiresAt: Instant;
}
