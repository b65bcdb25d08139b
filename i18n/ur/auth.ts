import type {Messages} from '../messages';

export const auth: Messages['auth'] = {
  tagline: 'آپ کی دکان کا ادھار کھاتہ، روکڑ اور مال۔ سگنل کے بغیر بھی چلتا ہے۔',
  phoneHint: 'ہم آپ کو چھ ہندسوں کا کوڈ بھیجیں گے۔',
  sendCode: 'کوڈ بھیجیں',
  country: 'ملک',
  countryPK: 'پاکستان',
  countryIN: 'بھارت',
  countryBD: 'بنگلہ دیش',
  countryNP: 'نیپال',
  countryLK: 'سری لنکا',
  countryOther: 'دوسرے ملک کا نمبر + اور ملک کے کوڈ کے ساتھ لکھیں۔',
  codeTitle: 'کوڈ لکھیں',
  codeSentTo: 'ہم نے {{phone}} پر بھیجا ہے',
  code: 'چھ ہندسوں کا کوڈ',
  codeShort: 'پورے چھ ہندسے لکھیں',
  signIn: 'سائن اِن کریں',
  resendIn: 'نیا کوڈ {{seconds}} سیکنڈ بعد منگوا سکتے ہیں',
  resend: 'نیا کوڈ بھیجیں',
};
