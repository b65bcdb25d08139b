import type {Services} from '@/services';

/** Metro takes DatePicker.android.tsx or DatePicker.ios.tsx. */
export const DatePicker: Services['DatePicker'];
