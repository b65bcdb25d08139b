export const tabs = {
  home: 'Home',
  parties: 'Parties',
  items: 'Items',
  cashbook: 'Cashbook',
  more: 'More',
  reports: 'Reports',
};
