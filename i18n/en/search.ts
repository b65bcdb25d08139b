export const search = {
  box: 'Name, bill no., amount, item',
  kind: 'Kind of entry',
  anyKind: 'Any kind',
  dates: 'Dates',
  anyDate: 'Any date',
  showDates: 'Show these dates',
  hasPhoto: 'Has a photo',
  clearFilters: 'Clear the filters',
  emptyTitle: 'Nothing to find yet',
  emptyBody:
    'Whatever you write in your book can be found here by party, bill number, amount, item or note.',
  documents: 'Documents',
  whose: 'Whose papers',
  everyone: 'All suppliers and customers',
  shareMonth: 'Share {{month}}',
  shareAll_one: 'Share {{count}} photo',
  shareAll_other: 'Share all {{count}} photos',
  noDocumentsTitle: 'No papers yet',
  noDocumentsBody:
    'Bills and receipts that you photograph are kept here by month, ready for your accountant.',
};
