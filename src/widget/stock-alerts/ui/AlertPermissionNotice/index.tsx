import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { Notice, useSingleFlight } from '~/shared/ui';

import { messages } from '../../locales';

/** Renders nothing while the app may show notifications. */
export function AlertPermissionNotice() {
  const t = useTranslation(messages);
  const { notifier, links, appState } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermission(),
    networkMode: 'always',
    gcTime: 0,
  });
  useEffect(() => appState.subscribeToForeground(() => void refetch()), [appState, refetch]);
  const [enableNotifications] = useSingleFlight(async () => {
    await (permission === 'denied' ? links.openAppSettings() : notifier.requestPermission());
    await refetch();
  });

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      message={t('permissionOff')}
      actionLabel={t('turnOn')}
      onPress={enableNotifications}
    />
  );
}
