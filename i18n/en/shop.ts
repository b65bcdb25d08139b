export const shop = {
  setupTitle: 'Set up your shop',
  setupSubtitle: 'This goes on your bills and statements',
  name: 'Shop name',
  phone: 'Shop phone',
  address: 'Address',
  currency: 'Currency',
  logo: 'Logo',
  addLogo: 'Add a logo',
  changeLogo: 'Change logo',
  openingCash: 'Cash in the drawer now',
  openingCashHint:
    'Your Cash wallet starts with this. You can add bank and mobile wallets later.',
  cashWallet: 'Cash',
  open: 'Open my book',
  otherNumber: 'Use another number',
  details: 'Shop details',
};
