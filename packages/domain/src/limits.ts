/** Input past one of these is refused before any work is done on it. */
export const LIMITS = {
  tablesPerVenue: 500,
  menuItemsPerVenue: 2_000,
  seatsPerTable: 30,
  linesPerOrder: 100,
  quantityPerLine: 999,
  ordersNamedInPayment: 100,
  amountCents: 100_000_000,
  upcomingBookingsPerGuest: 20,
  importBytes: 1_000_000,
  requestLength: 300,
  orderNoteLength: 140,
  nicknameLength: 20,
  nameLength: 80,
  passwordMinLength: 8,
  passwordMaxLength: 128,
} as const;
