import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';
import type {InputModeOptions} from 'react-native';

import type {WalletKind} from '@domain/records';
import type {MessageKey} from '@i18n/messages';
import type {Glyph} from '@/components/ui/Icon';

interface KindLook {
  icon: Glyph;
  /** The field for what customers pay to. Cash has none. */
  payTo?: {label: MessageKey; inputMode: InputModeOptions};
}

const MOBILE_WALLET: KindLook = {
  icon: Smartphone,
  payTo: {label: 'cashbook.mobileNumber', inputMode: 'tel'},
};

export const KIND_LOOKS: Record<WalletKind, KindLook> = {
  cash: {icon: Banknote},
  bank: {
    icon: Landmark,
    payTo: {label: 'cashbook.accountNumber', inputMode: 'text'},
  },
  jazzcash: MOBILE_WALLET,
  easypaisa: MOBILE_WALLET,
  bkash: MOBILE_WALLET,
  paytm: {
    icon: Smartphone,
    payTo: {label: 'cashbook.mobileOrUpiId', inputMode: 'email'},
  },
  upi: {icon: QrCode, payTo: {label: 'cashbook.upiId', inputMode: 'email'}},
  other: {
    icon: Wallet,
    payTo: {label: 'cashbook.numberOrId', inputMode: 'text'},
  },
};
