export const staff = {
  you: 'You',
  invite: 'Invite staff',
  emptyTitle: 'You run the shop alone',
  emptyBody:
    'Invite a clerk by their phone number. They write in this book from their own phone, and see only what you allow.',
  notJoined: 'Not signed in yet',
  lastSynced: 'Last synced: {{when}}',
  noPerms: 'No permissions',
  phoneHint: 'They join when they sign in to Jamabaki with this number.',
  alreadyHere: 'This number is already in your shop',
  full: 'A shop can have {{most}} people. Remove someone to invite another.',
  permsTitle: 'What they may do',
  sell: 'Sales',
  sellMeans:
    'Makes sales and adds a customer on a bill. Sees names, prices and their own entries.',
  collect: 'Payments',
  collectMeans:
    'Writes You gave, You got, Cash in and Cash out. Turns Parties on, so sees balances.',
  parties: 'Parties',
  partiesMeans:
    "Adds and edits parties, and shares statements. Sees every party's bills and balance.",
  stock: 'Stock',
  stockMeans:
    'Keeps items, purchases and stock counts. Sees every bill, and what things cost you.',
  reports: 'Reports',
  reportsMeans: 'Opens Reports and the Cashbook. Sees everything in your book.',
  editDelete: 'Edit and void',
  editDeleteMeans:
    'Edits or voids the kinds of entry they may write. With Payments, lets a balance go. Sees nothing more.',
  sendInvite: 'Invite',
  wasInvited: 'Invited. Ask them to sign in with {{phone}}.',
  takeAwayTitle: 'Allow {{name}} less?',
  takeAwayBody: 'They lose: {{perms}}.',
  takeAway: 'Take it away',
  takeAwayWarning:
    'Last synced: {{when}}. Such work written on their phone since then will be refused.',
  remove: 'Remove from shop',
  removeTitle: 'Remove {{name}}?',
  removeBody:
    'They lose the book on their phones and computers. Their entries stay in it.',
  removeInvitedBody:
    "They haven't joined yet. The invitation will no longer work.",
  removeWarning:
    "Last synced: {{when}}. Anything written on their phone since then won't reach your book.",
  removed: '{{name}} was removed',
  phones: 'Signed-in phones',
  phonesDetail: 'Sign out a lost phone',
  thisPhone: 'This phone',
  billLetter: 'Its bill numbers start with {{letter}}',
  signedInAt: 'Signed in: {{when}}',
  signOutTitle: 'Sign that phone out?',
  signOutBody:
    'When it next has a signal, it locks the book until its number signs in again. Computers that it linked are signed out now.',
  signedOut: 'The phone was signed out',
  offlineTitle: 'This needs a signal',
  offlineBody:
    'It opens by itself once you are connected. The rest of your book works as usual.',
  joined:
    'You have joined {{shop}}. Its owner, {{phone}}, sees all that you write here.',
  stay: 'I work here',
  leave: 'Leave this shop',
  leaveTitle: 'Leave {{shop}}?',
  leaveBody:
    'Its book is wiped from this phone. Only the owner can invite you back.',
  leaveIt: 'Leave',
  leaveUnsent_one:
    "{{count}} change of yours hasn't reached the shop. If you leave now, it never will.",
  leaveUnsent_other:
    "{{count}} changes of yours haven't reached the shop. If you leave now, they never will.",
};
