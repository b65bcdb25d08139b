import type {Messages} from '../messages';

export const home: Messages['home'] = {
  cashInToday: 'آج رقم آئی',
  cashOutToday: 'آج رقم گئی',
  pastDue_one: '{{count}} گاہک کی میعاد گزر گئی',
  pastDue_other: '{{count}} گاہکوں کی میعاد گزر گئی',
  nonePastDue: 'کسی گاہک کی میعاد نہیں گزری',
  newSale: 'نئی سیل',
  recent: 'تازہ اندراج',
  emptyTitle: 'آپ کا کھاتہ تیار ہے',
  emptyBody: 'سیل اور لین دین لکھتے ہی یہاں نظر آئیں گے۔',
  walletHolds: '{{name}} {{amount}}',
  voice: 'بول کر لکھیں',
  scan: 'بل کی تصویر',
  search: 'تلاش',
};
