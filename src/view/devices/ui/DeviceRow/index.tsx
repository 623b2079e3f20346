import { useActiveShop } from '~/entity/auth';
import { findMember, getMemberName, revokeDevice } from '~/entity/member';
import type { Device } from '~/shared/api';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { joinDetails } from '~/shared/lib';
import { Avatar, Badge, requestConfirmation, IconButton, ListRow, useToast } from '~/shared/ui';

import { messages } from '../../locales';

interface DeviceRowProps {
  device: Device;
  onRevoked: () => Promise<unknown>;
}

export function DeviceRow({ device, onRevoked }: DeviceRowProps) {
  const t = useTranslation(messages);
  const { formatDateTime } = useFormatter();
  const { store, client } = useActiveShop();
  const { showSuccess } = useToast();
  const memberName = getMemberName(findMember(store, device.memberId), useLanguage());
  const { letter, lastSyncAt } = device;

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('signOutTitle', { letter }),
      message: t('signOutMessage'),
      confirmLabel: t('signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeDevice(client, device.id);
    await onRevoked();
    showSuccess(t('signedOutToast'));
  }

  function renderAction() {
    if (device.id === store.session.deviceId)
      return <Badge tone="primary" label={t('thisPhone')} />;
    if (!device.isActive) return <Badge tone="secondary" label={t('signedOut')} />;
    return (
      <IconButton
        icon="log-out-outline"
        color="danger"
        accessibilityLabel={t('signOutPhone', { letter })}
        onPress={confirmSignOut}
      />
    );
  }

  return (
    <ListRow
      leading={<Avatar name={letter} />}
      title={joinDetails([`${store.shop.billPrefix}-${letter}`, memberName, device.name])}
      subtitle={
        lastSyncAt === null ? t('neverSynced') : t('lastSync', { time: formatDateTime(lastSyncAt) })
      }
      action={renderAction()}
    />
  );
}
