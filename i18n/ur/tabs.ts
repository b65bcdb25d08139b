import type {Messages} from '../messages';

export const tabs: Messages['tabs'] = {
  home: 'ہوم',
  parties: 'کھاتے',
  items: 'مال',
  cashbook: 'روکڑ',
  more: 'مزید',
  reports: 'رپورٹ',
};
