import { useState } from 'react';
import { View } from 'react-native';

import { useSyncStatus } from '~/entity/auth';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, EmptyState, Notice, Screen, Text } from '~/shared/ui';

import { messages } from '../../locales';
import { AddStaffSheet } from '../AddStaffSheet';
import { StaffRow } from '../StaffRow';

export function StaffView() {
  const t = useTranslation(messages);
  const { isOnline } = useSyncStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const staff = useShopStore().state.members.filter(
    ({ role, isActive }) => role === 'staff' && isActive
  );
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('add')}
          icon="person-add-outline"
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      }>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('offline')} />}
      {staff.length === 0 ? (
        <EmptyState icon="people-outline" title={t('emptyTitle')} message={t('permissions')} />
      ) : (
        <>
          <View>
            {staff.map((member) => (
              <StaffRow key={member.id} member={member} />
            ))}
          </View>
          <Text variant="caption" color="secondary">
            {t('permissions')}
          </Text>
        </>
      )}
      {isSheetOpen && <AddStaffSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
