import type {Messages} from '../messages';

export const photos: Messages['photos'] = {
  take: 'تصویر کھینچیں',
  choose: 'گیلری سے چنیں',
  cameraRefused:
    'جمع باقی کو کیمرے کی اجازت نہیں۔ گیلری سے تصویر چنیں، یا سیٹنگز میں اجازت دیں۔',
  title: 'تصویریں',
  photo: 'کاغذ کی تصویر',
  add: 'تصویر لگائیں',
  addHint: 'کاغذی بل یا رسید اس انٹری کے ساتھ رکھیں',
  added: 'تصویر لگ گئی',
  open: 'تصویر {{number}} کھولیں',
  retake: 'دوبارہ لیں',
  preparing: 'تصویر تیار ہو رہی ہے',
  zoomHint: 'بڑا کرنے کے لیے دو بار دبائیں',
  notHere: 'ابھی اس فون پر نہیں آئی',
  notHereBody:
    'جب یہ فون اور تصویر لینے والا فون انٹرنیٹ سے جڑیں گے تو تصویر خود آ جائے گی۔',
  share: 'بھیجیں',
  openEntry: 'انٹری کھولیں',
  missing_one: '{{count}} تصویر ابھی اس فون پر نہیں آئی',
  missing_other: '{{count}} تصویریں ابھی اس فون پر نہیں آئیں',
  shareRest: 'باقی بھیجیں',
  noneHere: 'ابھی بھیجنے کو کچھ نہیں: تصویریں اس فون پر نہیں آئیں۔',
  shareFailed: 'بھیجا نہیں جا سکا۔ دوبارہ کوشش کریں۔',
  count_one: '{{count}} تصویر',
  count_other: '{{count}} تصویریں',
};
