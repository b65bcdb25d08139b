import type {FC} from 'react';

export const JoinedNotice: FC = () => null;
