import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { commonMessages, useTranslation } from '~/shared/i18n';

import { Text } from '../Text';
import { useColors, useIsDark } from '../theme/useColors';
import { useIsTopmostOverlay } from './overlayStore';

interface DialogProps {
  title: string;
  children: ReactNode;
  /** Called for Android Back, and for a press on the backdrop when `isDismissable`. */
  onDismiss: () => void;
  isDismissable?: boolean;
}

export function Dialog({ title, children, onDismiss, isDismissable = true }: DialogProps) {
  const t = useTranslation(commonMessages);
  const colors = useColors();
  const backgroundColor = useIsDark() ? colors.surface : colors.background;
  useIsTopmostOverlay(true);
  return (
    <Portal>
      <Modal
        visible
        dismissable={isDismissable}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('close')}
        contentContainerStyle={{ margin: 24, maxHeight: '90%', borderRadius: 24, backgroundColor }}>
        <ScrollView alwaysBounceVertical={false}>
          <View role="alertdialog" aria-label={title} className="gap-2 px-5 pb-4 pt-5">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}
