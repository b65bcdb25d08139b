import type {Messages} from '../messages';

export const dates: Messages['dates'] = {
  today: 'آج',
  yesterday: 'کل',
  months: 'جنوری,فروری,مارچ,اپریل,مئی,جون,جولائی,اگست,ستمبر,اکتوبر,نومبر,دسمبر',
  shortMonths:
    'جنوری,فروری,مارچ,اپریل,مئی,جون,جولائی,اگست,ستمبر,اکتوبر,نومبر,دسمبر',
  weekdays: 'اتوار,پیر,منگل,بدھ,جمعرات,جمعہ,ہفتہ',
};
