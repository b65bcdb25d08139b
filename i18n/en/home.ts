export const home = {
  cashInToday: 'Cash in today',
  cashOutToday: 'Cash out today',
  pastDue_one: '{{count}} customer is past due',
  pastDue_other: '{{count}} customers are past due',
  nonePastDue: 'No customer is past due',
  newSale: 'New sale',
  recent: 'Recent',
  emptyTitle: 'Your book is ready',
  emptyBody: 'Sales and payments will show here as you write them.',
  walletHolds: '{{name}} {{amount}}',
};
