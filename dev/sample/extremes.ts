/** The most that a name and an amount can be, as typed. Every screen has to hold them. */
export const LONGEST_NAME =
  'Ali Muhammad Khan Yousafzai and Sons Wholesale Grain Merchants of Old Anarkali 2';
export const LARGEST_AMOUNT = '999,999,999.00';
