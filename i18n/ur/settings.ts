import type {Messages} from '../messages';

export const settings: Messages['settings'] = {
  about: 'جمع باقی کے بارے میں',
  version: 'ورژن {{version}}',
  disclaimerTitle: 'بینک یا قرض دینے والا نہیں',
  disclaimer:
    'جمع باقی حساب لکھنے اور بل بنانے کی ایپ ہے، بینک یا قرض دینے والا ادارہ نہیں۔ یہ نہ رقم رکھتی ہے، نہ بھیجتی ہے، نہ قرض دیتی ہے۔',
  privacyTitle: 'آپ کا حساب آپ کا ہے',
  privacy: 'یہ اس فون میں تالے میں محفوظ ہے، اور سگنل کے بغیر کھلتا ہے۔',
  freeTitle: 'چھوٹی دکانوں کے لیے مفت',
  free: 'نہ کوئی فیس، نہ اشتہار۔',
  signOut: 'سائن آؤٹ',
  signOutTitle: 'سائن آؤٹ کریں؟',
  signOutBody:
    'آپ کا حساب اس فون میں بند رہے گا۔ دوبارہ کھولنے کے لیے {{phone}} سے سائن اِن کریں۔ اس کے لیے سگنل چاہیے۔',
  staff: 'عملہ',
  linkDesktop: 'کمپیوٹر سے جوڑیں',
  printer: 'پرنٹر',
};
