import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';

import { Button } from '../Button';
import { messages } from '../locales';
import { Dialog } from '../Overlay/Dialog';
import { Text } from '../Text';
import { resolveConfirmation, useConfirmStore } from './requestConfirmation';

export function ConfirmDialog() {
  const t = useTranslation(messages);
  const request = useConfirmStore((state) => state.request);
  if (!request) return null;
  return (
    <Dialog title={request.title} onDismiss={() => resolveConfirmation(false)}>
      <Text color="secondary">{request.message}</Text>
      <View className="gap-2 pt-3">
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          onPress={() => resolveConfirmation(true)}
        />
        <Button
          label={request.cancelLabel ?? t('dismiss')}
          variant="text"
          onPress={() => resolveConfirmation(false)}
        />
      </View>
    </Dialog>
  );
}
