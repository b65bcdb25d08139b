import type {Messages} from '../messages';

export const photos: Messages['photos'] = {
  take: 'تصویر کھینچیں',
  choose: 'گیلری سے چنیں',
  cameraRefused:
    'جمع باقی کو کیمرے کی اجازت نہیں۔ گیلری سے تصویر چنیں، یا سیٹنگز میں اجازت دیں۔',
};
