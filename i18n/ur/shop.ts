import type {Messages} from '../messages';

export const shop: Messages['shop'] = {
  setupTitle: 'اپنی دکان بنائیں',
  setupSubtitle: 'یہ آپ کے بلوں اور حساب پر چھپے گا',
  name: 'دکان کا نام',
  phone: 'دکان کا فون',
  address: 'پتہ',
  currency: 'کرنسی',
  logo: 'لوگو',
  addLogo: 'لوگو لگائیں',
  changeLogo: 'لوگو بدلیں',
  openingCash: 'گلے میں اس وقت نقد',
  openingCashHint:
    'نقد کا حساب اس رقم سے شروع ہوگا۔ بینک اور موبائل والٹ بعد میں شامل کر سکتے ہیں۔',
  cashWallet: 'نقد',
  open: 'میرا کھاتہ کھولیں',
  otherNumber: 'دوسرا نمبر استعمال کریں',
  details: 'دکان کی تفصیل',
};
