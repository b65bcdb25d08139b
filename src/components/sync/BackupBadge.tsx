import type {FC} from 'react';

export const BackupBadge: FC = () => null;
