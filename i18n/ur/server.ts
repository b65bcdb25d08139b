import type {Messages} from '../messages';

export const server: Messages['server'] = {
  unreachable: 'رابطہ نہیں ہو رہا، دوبارہ کوشش کریں',
  invalid: 'سرور نے یہ قبول نہیں کیا۔ دیکھ کر دوبارہ کوشش کریں۔',
  unauthorized: 'دوبارہ سائن اِن کریں',
  forbidden: 'مالک نے آپ کو اس کی اجازت نہیں دی',
  not_found: 'یہ اب موجود نہیں',
  too_large: 'یہ بھیجنے کے لیے بہت بڑا ہے',
  too_many_requests: 'بہت زیادہ کوششیں ہو گئیں۔ کچھ دیر ٹھہریں۔',
  unavailable: 'سرور مصروف ہے۔ ایک منٹ بعد کوشش کریں۔',
  server_error: 'سرور پر گڑبڑ ہو گئی۔ دوبارہ کوشش کریں۔',
  bad_phone: 'فون نمبر دیکھ لیں',
  wrong_code: 'کوڈ غلط ہے۔ میسج دیکھ کر دوبارہ لکھیں۔',
  code_expired: 'یہ کوڈ اب نہیں چلے گا۔ نیا منگوائیں۔',
  locked: 'کئی بار غلط کوڈ لکھا گیا۔ 10 منٹ بعد کوشش کریں۔',
  already_in_shop: 'یہ نمبر پہلے سے ایک دکان میں ہے',
};
