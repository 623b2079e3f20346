import { View } from 'react-native';

import { commonMessages, useTranslation } from '~/shared/i18n';

import { Button } from '../Button';
import { Dialog } from '../Overlay/Dialog';
import { ProgressBar } from '../ProgressBar';
import { useTaskStore } from './useCancellableTask';

export function ProgressDialog() {
  const t = useTranslation(commonMessages);
  const task = useTaskStore((state) => state.task);
  if (!task) return null;
  const { title, controller, ...progress } = task;
  return (
    <Dialog title={title} isDismissable={false} onDismiss={() => controller.abort()}>
      <View className="gap-3 pt-3">
        <ProgressBar {...progress} accessibilityLabel={title} />
        <Button label={t('cancel')} variant="secondary" onPress={() => controller.abort()} />
      </View>
    </Dialog>
  );
}
