import type {ReactNode} from 'react';

import {useWords} from '@/hooks/useWords';
import {Button, type ButtonProps} from '../ui/Button';

export function SaveButton(props: Omit<ButtonProps, 'label'>): ReactNode {
  const t = useWords();
  return <Button label={t('common.save')} {...props} />;
}
