import type {Messages} from '../messages';

export const dealings: Messages['dealings'] = {
  gaveTitle: 'آپ نے {{name}} کو دیے',
  gotTitle: 'آپ کو {{name}} سے ملے',
  direction: 'دیے یا ملے',
  wholeBalance: 'پورے {{amount}}',
  means: 'رقم یا مال',
  goods: 'کون سا مال؟',
  goodsHint: 'یہ حساب پر چھپے گا',
  reference: 'چیک یا ٹرانزیکشن نمبر',
  privateNote: 'اپنا نوٹ',
  discountTooLarge: 'رعایت باقی سے زیادہ نہیں ہو سکتی',
  changeParty: 'دوسرے کھاتے میں ڈالیں',
  saved: '{{name}} کے کھاتے میں {{amount}} لکھ دیے',
};
