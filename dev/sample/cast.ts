/** The sample shop's goods and people. Prices are in rupees. */

export const SHOP = {
  name: 'Noor General Store',
  address: 'Shop 14, Main Bazaar, Lahore',
  currency: 'PKR',
  country: 'PK',
  timeZone: 'Asia/Karachi',
  logoUrl: null,
  closingLine: 'Thank you for your custom.',
};

export const SUPPLIERS = [
  'Madina Traders',
  'Punjab Dairy',
  'Ravi Distributors',
];

/** Name, unit, cost, sale price, and the index of its supplier. */
export const GOODS: [string, string, number, number, number][] = [
  ['Sugar', 'kg', 145, 165, 0],
  ['Basmati rice', 'kg', 290, 340, 0],
  ['Atta 10 kg', 'bag', 1120, 1280, 0],
  ['Daal chana', 'kg', 255, 300, 0],
  ['Daal masoor', 'kg', 270, 320, 0],
  ['Ghee', 'tin', 500, 575, 0],
  ['Cooking oil', 'litre', 480, 550, 0],
  ['Milk', 'litre', 185, 220, 1],
  ['Yoghurt', 'kg', 210, 260, 1],
  ['Eggs', 'dozen', 285, 330, 1],
  ['Tea 190 g', 'pack', 395, 460, 2],
  ['Salt', 'pack', 45, 60, 2],
  ['Red chilli', 'pack', 130, 160, 2],
  ['Biscuits', 'pack', 40, 50, 2],
  ['Bath soap', 'bar', 110, 135, 2],
  ['Washing powder', 'pack', 265, 320, 2],
];

export const CUSTOMERS = [
  'Ali',
  'Ayesha Bibi',
  'Bilal',
  'Chaudhry Akram',
  'Farzana',
  'Haji Rafiq',
  'Imran Tailor',
  'Javed Tea Stall',
  'Khalid Mehmood',
  'Nasreen',
  'Rukhsana',
  'Saleem Mechanic',
  'Usman Butt',
  'Zubair Hotel',
];

/** They never pay all that they owe. */
export const SLOW_PAYERS = ['Bilal', 'Imran Tailor', 'Zubair Hotel'];
