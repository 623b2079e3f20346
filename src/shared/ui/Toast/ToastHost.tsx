import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useToastStore } from './useToast';

const DURATIONS_MILLISECONDS = { success: 2500, error: 5000 };

/** Anchored at the top, where neither the keyboard nor a pinned button is, and ignores touches. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <Snackbar
        key={toast.id}
        visible
        elevation={0}
        duration={DURATIONS_MILLISECONDS[toast.kind]}
        onDismiss={() => useToastStore.setState({ toast: null })}
        wrapperStyle={{ top: insets.top, bottom: 'auto', paddingBottom: 0 }}
        style={{ borderRadius: 12, marginHorizontal: 16 }}>
        <View role="status" className="flex-row items-center gap-3">
          <Icon
            name={toast.kind === 'success' ? 'checkmark-circle' : 'alert-circle'}
            color="background"
          />
          <Text variant="bodyStrong" color="background" className="flex-1">
            {toast.message}
          </Text>
        </View>
      </Snackbar>
    </View>
  );
}
