/** Every colour of the product. Tailwind's classes are made from these: `bg-ground`, `text-muted`. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  ground: '#F5F6FF',
  border: '#E2E8F0',
  pressed: '#EEF1F7',
  ink: '#0F172A',
  label: '#334155',
  muted: '#5B6B82',
  faint: '#CBD5E1',
  accent: {
    DEFAULT: '#B05500',
    pressed: '#8A4200',
    light: '#E5952A',
    wash: '#FFF7ED',
  },
  /** The party owes the shop, or money came in. `bright` is for the dark card. */
  good: {
    DEFAULT: '#15803D',
    bright: '#86EFAC',
    wash: '#F0FDF4',
    border: '#BBF7D0',
  },
  /** The shop owes the party, money went out, or something is wrong. */
  bad: {
    DEFAULT: '#DC2626',
    deep: '#B91C1C',
    bright: '#FCA5A5',
    wash: '#FEF2F2',
    border: '#FECACA',
  },
  late: {
    DEFAULT: '#92400E',
    bright: '#FBBF24',
    wash: '#FFFBEB',
    border: '#FDE68A',
  },
} as const;

export const AVATAR_COLORS = [
  {ground: '#FFEDD5', ink: '#9A3412'},
  {ground: '#E0E7FF', ink: '#3730A3'},
  {ground: '#CCFBF1', ink: '#115E59'},
  {ground: '#FCE7F3', ink: '#9D174D'},
  {ground: '#E0F2FE', ink: '#075985'},
  {ground: '#ECFCCB', ink: '#3F6212'},
] as const;
