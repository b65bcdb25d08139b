/** The most that the app and the server accept. Each is set above what shops really bring. */
export const LIMITS = {
  /** 999,999,999 rupees, in paisa. */
  amount: 99_999_999_900,
  /** 9,999,999 units, in thousandths. */
  quantity: 9_999_999_000,
  creditDays: 365,
  linesInBill: 200,
  name: 80,
  unit: 16,
  description: 200,
  billNo: 40,
  note: 1000,
  address: 200,
  closingLine: 200,
  payTo: 80,
  /** With the owner, and those who are only invited. */
  members: 100,
  opsInPush: 500,
  bytesInPush: 4_000_000,
  changesInPull: 5000,
  photoBytes: 1_000_000,
  pagesInPdf: 2000,
} as const;

export const EARLIEST_DAY = '1990-01-01';
