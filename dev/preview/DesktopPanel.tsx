import type {FC} from 'react';

export const DesktopPanel: FC = () => null;
