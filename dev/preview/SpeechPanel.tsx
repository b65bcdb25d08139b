import type {FC} from 'react';

export const SpeechPanel: FC = () => null;
