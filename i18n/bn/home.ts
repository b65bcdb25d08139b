import type {Messages} from '../messages';

export const home: Messages['home'] = {
  cashInToday: 'আজ টাকা এল',
  cashOutToday: 'আজ টাকা গেল',
  pastDue_one: '{{count}} জন খদ্দেরের মেয়াদ পার',
  pastDue_other: '{{count}} জন খদ্দেরের মেয়াদ পার',
  nonePastDue: 'কোনো খদ্দেরের মেয়াদ পার হয়নি',
  newSale: 'নতুন বিক্রি',
  recent: 'সাম্প্রতিক',
  emptyTitle: 'আপনার খাতা তৈরি',
  emptyBody: 'বিক্রি আর লেনদেন লিখলেই এখানে দেখা যাবে।',
  walletHolds: '{{name}} {{amount}}',
  voice: 'বলে লিখুন',
  scan: 'বিল স্ক্যান',
  search: 'খুঁজুন',
};
