import type {Messages} from '../messages';

export const tabs: Messages['tabs'] = {
  home: 'হোম',
  parties: 'খাতা',
  items: 'পণ্য',
  cashbook: 'ক্যাশবই',
  more: 'আরও',
  reports: 'রিপোর্ট',
};
