import {useServices} from '@/hooks/useServices';
import {useWords} from '@/hooks/useWords';
import type {ButtonProps} from '../ui/Button';
import type {Trouble} from './printQueue';

/** The way forward from a trouble that trying again can't mend, if it is one. */
export function useRemedy(
  trouble: Trouble,
  retry: () => void,
): Pick<ButtonProps, 'label' | 'onPress'> | null {
  const t = useWords();
  const {printers, openSettings} = useServices();
  if (trouble === 'bluetoothOff')
    return {
      label: t('printing.switchOn'),
      onPress: () => printers.bt.switchOn().then(retry),
    };
  if (trouble === 'bluetoothRefused')
    return {label: t('common.openSettings'), onPress: openSettings};
  return null;
}
