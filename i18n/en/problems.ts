export const problems = {
  notNumber: 'Use digits only, like 250 or 12.50',
  negative: 'Leave out the minus sign',
  ambiguousComma:
    'The comma is unclear. Use a dot for a fraction (12.50), or leave the comma out (1250).',
  zero: 'It must be more than 0',
  amountEmpty: 'Enter an amount',
  amountTooPrecise: 'Use at most 2 digits after the dot',
  amountTooLarge: 'The most is 999,999,999',
  quantityEmpty: 'Enter a quantity',
  quantityTooPrecise: 'Use at most 3 digits after the dot',
  quantityTooLarge: 'The most is 9,999,999',
  creditDays: 'Enter whole days, from 0 to 365',
  tooLong: 'This is too long. Please shorten it.',
  nameEmpty: 'Enter a name',
  nameTooLong: 'A name can have up to 80 letters',
  phone: 'Check the number. For another country, start with + and its code.',
  futureDay: "The date can't be after today",
  dayTooOld: 'Check the year',
  alreadyVoid: "This entry was voided, so it can't be changed",
  saveFailed: "Couldn't save. Nothing was changed. Please try again.",
  diskFull:
    "The phone's storage is full, so nothing was saved. Free some space and try again.",
  loadFailedTitle: "This didn't open",
  crashTitle: 'Something went wrong',
  booksAreSafe: 'Your books are safe. Please try again.',
  cannotOpenBooks:
    "Jamabaki couldn't open its storage. Nothing was changed. If trying again doesn't help, restart the phone.",
  keyLost:
    "This phone has lost the key to its books. If a restart doesn't help, clear Jamabaki's storage in Settings and sign in again. What was backed up comes back.",
  newerFormat:
    'These books were saved by a newer Jamabaki. Update the app to open them.',
  photoFailed: "That photo couldn't be used. Please try another.",
};
