import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { Text } from '../Text';
import { useIsTopmostOverlay } from './overlayStore';

interface DialogProps {
  title: string;
  children: ReactNode;
  /** Called for Android Back, and for a press on the backdrop when `isDismissable`. */
  onDismiss: () => void;
  isDismissable?: boolean;
}

export function Dialog({ title, children, onDismiss, isDismissable = true }: DialogProps) {
  useIsTopmostOverlay(true);
  return (
    <Portal>
      <PaperDialog
        visible
        dismissable={isDismissable}
        dismissableBackButton
        onDismiss={onDismiss}
        style={{ borderRadius: 24 }}>
        <View role="alertdialog" aria-modal aria-label={title} className="gap-2 px-5 pb-5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </View>
      </PaperDialog>
    </Portal>
  );
}
