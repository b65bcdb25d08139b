import {zodResolver} from '@hookform/resolvers/zod';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';

import type {Member} from '@domain/members';
import {
  changeMember,
  inviteMember,
  removeMember,
  type MemberFields,
} from '@/api/staff';
import {LineField, PhoneField} from '@/components/form/fields';
import {useMemberName} from '@/components/staff/useMembers';
import {Button} from '@/components/ui/Button';
import {RowGroup} from '@/components/ui/Card';
import {MenuRow} from '@/components/ui/MenuRow';
import {Screen} from '@/components/ui/Screen';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {useApi} from '@/hooks/useApi';
import {useOpenShop} from '@/hooks/useBooks';
import {useClose} from '@/hooks/useClose';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useServerRefresh} from '@/hooks/useServerRead';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {showDone} from '@/store/toast';
import {memberFormSchema, typedMember} from '../memberForm';
import {useStaffQuestions} from '../useStaffQuestions';
import {PermissionToggles} from './PermissionToggles';

interface Props {
  /** Absent for an invitation. */
  member?: Member;
  members: Member[];
}

export function MemberForm({member, members}: Props): ReactNode {
  const t = useWords();
  const api = useApi();
  const close = useClose();
  const refresh = useServerRefresh();
  const nameOf = useMemberName();
  const {shop, format} = useOpenShop();
  const {confirmPerms, confirmRemoval} = useStaffQuestions();
  const taken = members.filter(each => each !== member).map(({phone}) => phone);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(memberFormSchema(shop.country, taken)),
    defaultValues: typedMember(member),
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  async function finish(acknowledgement: string): Promise<void> {
    await refresh();
    showDone(acknowledgement);
    allowLeaving();
    close();
  }

  const saving = useTask(async (fields: MemberFields) => {
    if (!member) {
      await inviteMember(api, fields);
      await finish(t('staff.wasInvited', {phone: format.phone(fields.phone)}));
    } else if (await confirmPerms(member, fields.perms)) {
      await changeMember(api, member.id, fields);
      await finish(t('common.saved'));
    }
  });

  const removing = useTask(async (clerk: Member) => {
    if (!(await confirmRemoval(clerk))) return;
    await removeMember(api, clerk.id);
    await finish(t('staff.removed', {name: nameOf(clerk)}));
  });

  return (
    <Screen
      title={member ? nameOf(member) : t('staff.invite')}
      subtitle={member?.name ? format.phone(member.phone) : undefined}
      footer={
        <Button
          label={t(member ? 'common.save' : 'staff.sendInvite')}
          busy={saving.busy}
          disabled={removing.busy}
          onPress={handleSubmit(fields => saving.run(fields))}
        />
      }>
      {!member && (
        <PhoneField
          control={control}
          name="phone"
          label={t('common.phone')}
          hint={t('staff.phoneHint')}
          autoFocus
        />
      )}
      <LineField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
      />
      <SectionTitle title={t('staff.permsTitle')} />
      <Controller
        control={control}
        name="perms"
        render={({field}) => (
          <PermissionToggles perms={field.value} onChange={field.onChange} />
        )}
      />
      {member && (
        <RowGroup>
          <MenuRow
            danger
            icon={UserRoundX}
            label={t('staff.remove')}
            onPress={() => removing.run(member)}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
