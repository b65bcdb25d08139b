import type {Messages} from '../messages';

export const search: Messages['search'] = {
  box: 'নাম, বিল নম্বর, টাকা, পণ্য',
  kind: 'এন্ট্রির ধরন',
  anyKind: 'সব ধরন',
  dates: 'তারিখ',
  anyDate: 'সব তারিখ',
  showDates: 'এই তারিখগুলো দেখান',
  hasPhoto: 'ছবি আছে',
  clearFilters: 'ফিল্টার সরান',
  emptyTitle: 'এখনও খোঁজার কিছু নেই',
  emptyBody:
    'যা লিখবেন তা এখানে নাম, বিল নম্বর, টাকা, পণ্য বা নোট দিয়ে খুঁজে পাবেন।',
  documents: 'কাগজপত্র',
  whose: 'কার কাগজপত্র',
  everyone: 'সব সাপ্লায়ার ও খদ্দের',
  shareMonth: '{{month}}-এর ছবি পাঠান',
  shareAll_one: '{{count}}টি ছবি পাঠান',
  shareAll_other: 'সব {{count}}টি ছবি পাঠান',
  noDocumentsTitle: 'এখনও কোনো কাগজ নেই',
  noDocumentsBody:
    'যেসব বিল আর রসিদের ছবি তুলবেন সেগুলো এখানে মাস ধরে থাকবে, হিসাবরক্ষকের জন্য তৈরি।',
};
