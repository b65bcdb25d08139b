export const settings = {
  about: 'About Jamabaki',
  version: 'Version {{version}}',
  disclaimerTitle: 'Not a bank or lender',
  disclaimer:
    'Jamabaki is a bookkeeping and invoicing tool, not a bank or lender. It holds no money, moves none and gives no loans.',
  privacyTitle: 'Your books are yours',
  privacy: 'They are encrypted on this phone, and open without a signal.',
  freeTitle: 'Free for small shops',
  free: 'There are no fees and no advertisements.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutBody:
    'Your books stay locked on this phone. Sign in with {{phone}} to open them again. That needs a signal.',
  staff: 'Staff',
  linkDesktop: 'Link desktop',
  printer: 'Printer',
  signOutUnsent_one:
    '{{count}} change is not backed up yet. It stays locked on this phone, and is sent only when you sign in here with {{phone}} again.',
  signOutUnsent_other:
    '{{count}} changes are not backed up yet. They stay locked on this phone, and are sent only when you sign in here with {{phone}} again.',
};
