import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {PERMISSIONS, togglePerm, type Perms} from '@domain/members';
import {RowGroup} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {useWords} from '@/hooks/useWords';

interface Props {
  perms: Perms;
  onChange(perms: Perms): void;
}

export function PermissionToggles({perms, onChange}: Props): ReactNode {
  const t = useWords();
  return (
    <RowGroup>
      {PERMISSIONS.map(permission => (
        <ToggleRow
          key={permission}
          label={t(`staff.${permission}`)}
          detail={t(`staff.${permission}Means`)}
          on={perms[permission]}
          onChange={on => onChange(togglePerm(perms, permission, on))}
        />
      ))}
    </RowGroup>
  );
}

interface RowProps {
  label: string;
  detail: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
function ToggleRow({label, detail, on, onChange}: RowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-pressed">
      <View className="flex-1 gap-0.5">
        <Text size="strong">{label}</Text>
        <Text size="caption" tone="muted">
          {detail}
        </Text>
      </View>
      <View
        className={`h-8 w-[52px] justify-center rounded-full border-2 px-1 ${on ? 'items-end border-accent bg-accent' : 'items-start border-muted bg-pressed'}`}>
        <View
          className={`rounded-full ${on ? 'h-[22px] w-[22px] bg-white' : 'h-4 w-4 bg-muted'}`}
        />
      </View>
    </Pressable>
  );
}
