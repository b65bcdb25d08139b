export const dealings = {
  gaveTitle: 'You gave {{name}}',
  gotTitle: 'You got from {{name}}',
  direction: 'Gave or got',
  wholeBalance: 'All {{amount}}',
  means: 'Money or goods',
  goods: 'Which goods?',
  goodsHint: 'Printed on the statement',
  reference: 'Cheque or transaction number',
  privateNote: 'Private note',
  discountTooLarge: "A discount can't be more than what is owed",
  changeParty: 'Move to another party',
  saved: '{{amount}} saved for {{name}}',
};
