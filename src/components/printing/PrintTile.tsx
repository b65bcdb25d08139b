import type {FC} from 'react';

import type {NamedEntry} from '@domain/records';

export const PrintTile: FC<{entry: NamedEntry}> = () => null;
