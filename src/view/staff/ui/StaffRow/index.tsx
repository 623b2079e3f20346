import { useActiveShop, useSyncStatus } from '~/entity/auth';
import { getMemberName, removeMember } from '~/entity/member';
import type { Member } from '~/shared/api';
import { commonMessages, useLanguage, useTranslation } from '~/shared/i18n';
import { formatPhone } from '~/shared/lib';
import { Avatar, requestConfirmation, IconButton, IconTile, ListRow, useToast } from '~/shared/ui';

import { messages } from '../../locales';

export function StaffRow({ member }: { member: Member }) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const name = getMemberName(member, useLanguage());
  const { client, scheduler } = useActiveShop();
  const { isOnline } = useSyncStatus();
  const { showSuccess } = useToast();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('removeTitle', { name }),
      message: t('removeMessage'),
      confirmLabel: translateCommon('remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(client, member.id);
    await scheduler.syncNow();
    showSuccess(t('removed'));
  }

  return (
    <ListRow
      leading={
        member.name ? (
          <Avatar name={member.name} />
        ) : (
          <IconTile icon="person-outline" shape="circle" />
        )
      }
      title={name}
      subtitle={member.name ? formatPhone(member.phone) : translateCommon('staff')}
      action={
        <IconButton
          icon="person-remove-outline"
          color="danger"
          accessibilityLabel={t('removeNamed', { name })}
          isDisabled={!isOnline}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
