import type {FC} from 'react';

import type {NamedEntry} from '@domain/records';

/** Bill view's tiles for the A4 invoice. */
export const InvoiceTiles: FC<{entry: NamedEntry}> = () => null;
