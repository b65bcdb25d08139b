import type {Messages} from '../messages';

export const tabs: Messages['tabs'] = {
  home: 'होम',
  parties: 'खाते',
  items: 'सामान',
  cashbook: 'रोकड़',
  more: 'और',
  reports: 'रिपोर्ट',
};
