import type {Messages} from '../messages';

export const sync: Messages['sync'] = {
  backup: 'بیک اپ',
  backedUp: 'بیک اپ ہو گیا',
  backedUpAgo: '{{ago}} بیک اپ ہوا',
  backUpNow: 'ابھی بیک اپ کریں',
  automatic: 'سگنل ہو تو ہر تبدیلی خود چلی جاتی ہے۔',
  justNow: 'ابھی ابھی',
  minutesAgo_one: '{{count}} منٹ پہلے',
  minutesAgo_other: '{{count}} منٹ پہلے',
  hoursAgo_one: '{{count}} گھنٹہ پہلے',
  hoursAgo_other: '{{count}} گھنٹے پہلے',
  daysAgo_one: '{{count}} دن پہلے',
  daysAgo_other: '{{count}} دن پہلے',
  offline: 'آف لائن – آپ کام جاری رکھ سکتے ہیں',
  offlineWaiting_one: 'آف لائن – {{count}} تبدیلی بھیجنا باقی',
  offlineWaiting_other: 'آف لائن – {{count}} تبدیلیاں بھیجنا باقی',
  offlineBody:
    'سگنل نہیں ہے۔ آپ کا کام اس فون میں محفوظ ہے، سگنل آتے ہی چلا جائے گا۔',
  pausedWaiting_one: 'بیک اپ میں دیر – {{count}} تبدیلی بھیجنا باقی',
  pausedWaiting_other: 'بیک اپ میں دیر – {{count}} تبدیلیاں بھیجنا باقی',
  waiting_one: '{{count}} تبدیلی بھیجنا باقی',
  waiting_other: '{{count}} تبدیلیاں بھیجنا باقی',
  photosWaiting_one: '{{count}} تصویر بھیجنا باقی',
  photosWaiting_other: '{{count}} تصویریں بھیجنا باقی',
  toSend: '{{number}} بھیجنا باقی',
  failed: 'کچھ گڑبڑ ہو گئی۔ کچھ ضائع نہیں ہوا، دوبارہ کوشش ہو گی۔',
  newPhoneTitle: 'اگر یہ فون گم ہو جائے',
  newPhoneBody:
    'دوسرے فون پر {{phone}} سے سائن اِن کریں۔ انٹریاں، ان کی تبدیلیاں اور تصویریں سب واپس آ جائیں گی۔',
  lockedTitle: 'تالے میں محفوظ',
  lockedBody:
    'آپ کا حساب اس فون میں، راستے میں اور بیک اپ میں تالے میں رہتا ہے۔',
  wrongDate: 'اس فون کی تاریخ غلط ہے۔ اسے {{day}} کر دیں۔',
  needsALook: 'دیکھ لیں',
  refused_one: '{{count}} تبدیلی دیکھ لیں',
  refused_other: '{{count}} تبدیلیاں دیکھ لیں',
  refusedTitle: 'کھاتے میں نہیں چڑھا',
  refusedBody: 'جو یہاں ہے وہ بھیجے جانے تک کسی حساب میں شامل نہیں۔',
  lost: 'یہ بیک اپ سے نکل گیا ہے۔ جس فون سے لکھا گیا تھا اس کے جڑنے پر، یا آپ کی دوبارہ کوشش پر واپس آ جائے گا۔',
  retryAll: 'سب دوبارہ بھیجیں',
  redate_one: '{{count}} کو آج کی تاریخ سے بھیجیں',
  redate_other: '{{count}} کو آج کی تاریخ سے بھیجیں',
  photo: 'تصویر',
  discardTitle: 'یہ تبدیلی چھوڑ دیں؟',
  discardBody: 'یہ کھاتے میں نہیں چڑھے گی، اور واپس نہیں آئے گی۔',
  conflictTitle: 'دو فونوں پر بدلا گیا',
  conflictBody:
    'ایک فون کو دوسرے کی تبدیلی کا پتا نہیں تھا۔ بعد والی تبدیلی حساب میں شامل ہے۔',
  conflictVoid:
    'ایک فون کو دوسرے کی تبدیلی کا پتا نہیں تھا۔ منسوخ انٹری منسوخ ہی رہتی ہے۔',
  counts: 'کھاتے میں',
  setAside: 'الگ رکھا گیا',
  useThis: 'اس کی جگہ یہ رکھیں',
  stale:
    'آخری رابطہ {{ago}} ہوا۔ ہو سکتا ہے اس کے بعد دوسرے فون پر رقم جمع ہوئی ہو۔',
  restoring: 'آپ کا حساب آ رہا ہے',
  restoringBody:
    'سب انٹریاں آ جانے پر ہر کھاتے کا باقی نظر آئے گا۔ بیچ میں رک جائے تو وہیں سے آگے چلے گا۔',
  restoreOffline: 'سگنل کا انتظار ہے',
  parked_one:
    'اس فون کی {{count}} تبدیلی کا بیک اپ نہیں ہوا۔ بھیجنے کے لیے {{phone}} سے سائن اِن کریں۔',
  parked_other:
    'اس فون کی {{count}} تبدیلیوں کا بیک اپ نہیں ہوا۔ بھیجنے کے لیے {{phone}} سے سائن اِن کریں۔',
  removedTitle: 'اب آپ اس دکان کے عملے میں نہیں',
  removedBody: 'اس کا حساب اس فون سے ہٹا دیا گیا ہے۔',
  removedUnsent_one:
    'آپ کی {{count}} تبدیلی بھیجنا باقی تھی۔ یہ مالک کو بھیج دیں۔',
  removedUnsent_other:
    'آپ کی {{count}} تبدیلیاں بھیجنا باقی تھیں۔ یہ مالک کو بھیج دیں۔',
  shareAsText: 'میسج میں بھیجیں',
  unsentHeading:
    'شاید یہ {{shop}} کے کھاتے میں نہیں چڑھے۔ لکھنے سے پہلے دیکھ لیں۔',
  finishTitle: 'نہ بھیجی گئی تبدیلیاں مٹا دیں؟',
  finishBody: 'ابھی نہیں بھیجیں تو پہلے بھیج دیں۔ یہ واپس نہیں آئیں گی۔',
};
