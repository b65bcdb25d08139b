import type {ReactNode} from 'react';

/** Drawn on the same grid and stroke as the phone's icons, whose library needs React Native. */
const SHAPES = {
  overview: 'M3 10l9-7 9 7v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2zM9 21v-8h6v8',
  parties:
    'M5 7a4 4 0 1 0 8 0 4 4 0 1 0-8 0M2 21v-1a5 5 0 0 1 5-5h4a5 5 0 0 1 5 5v1M17 3.5a4 4 0 0 1 0 7M22 21v-1a5 5 0 0 0-3-4.5',
  bills: 'M5 3h14v18l-3.5-2-3.5 2-3.5-2L5 21zM9 8h6M9 12h6',
  items: 'M12 2l9 5v10l-9 5-9-5V7zM3 7l9 5 9-5M12 12v10',
  cashbook: 'M18 8V4H5a2 2 0 0 0 0 4h16v12H5a2 2 0 0 1-2-2V6M21 14h-4',
  reports: 'M3 3v18h18M8 17v-3M13 17V6M18 17v-7',
  search: 'M3 11a8 8 0 1 0 16 0 8 8 0 1 0-16 0M17 17l4 4',
  download: 'M12 3v12M7 10l5 5 5-5M4 17v4h16v-4',
  print: 'M6 9V3h12v6M6 18H3V9h18v9h-3M6 14h12v7H6z',
  signOut: 'M9 3H4v18h5M9 12h12M16 7l5 5-5 5',
};

export type IconName = keyof typeof SHAPES;

export function Icon({name}: {name: IconName}): ReactNode {
  return (
    <svg aria-hidden className={`icon icon-${name}`} viewBox="0 0 24 24">
      <path d={SHAPES[name]} />
    </svg>
  );
}
