import type {Messages} from '../messages';

export const search: Messages['search'] = {
  box: 'نام، بل نمبر، رقم، چیز',
  kind: 'انٹری کی قسم',
  anyKind: 'ہر قسم',
  dates: 'تاریخیں',
  anyDate: 'ہر تاریخ',
  showDates: 'یہ تاریخیں دکھائیں',
  hasPhoto: 'تصویر والے',
  clearFilters: 'فلٹر ہٹائیں',
  emptyTitle: 'ابھی ڈھونڈنے کو کچھ نہیں',
  emptyBody:
    'جو بھی لکھیں گے وہ یہاں نام، بل نمبر، رقم، چیز یا نوٹ سے مل جائے گا۔',
  documents: 'کاغذات',
  whose: 'کس کے کاغذات',
  everyone: 'سب سپلائر اور گاہک',
  shareMonth: '{{month}} کی تصویریں بھیجیں',
  shareAll_one: '{{count}} تصویر بھیجیں',
  shareAll_other: 'سب {{count}} تصویریں بھیجیں',
  noDocumentsTitle: 'ابھی کوئی کاغذ نہیں',
  noDocumentsBody:
    'جن بلوں اور رسیدوں کی تصویر لیں گے وہ یہاں مہینے وار رہیں گی، اکاؤنٹنٹ کے لیے تیار۔',
};
