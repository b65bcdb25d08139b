import type {FC} from 'react';

export const PrinterPanel: FC = () => null;
