import type {FC} from 'react';

export const LeaveShopRow: FC = () => null;
