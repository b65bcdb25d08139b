import type {Messages} from '../messages';

export const items: Messages['items'] = {
  unit: 'اکائی',
  unitPlaceholder: 'لکھیں یا نیچے سے چنیں',
  commonUnits: 'کلو,عدد,لیٹر,پیکٹ,درجن,بوری,ڈبہ,میٹر',
  salePrice: 'بیچنے کا ریٹ',
};
