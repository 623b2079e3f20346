import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';

import { ConfirmDialog } from '../ConfirmDialog';
import { useHasOverlay } from '../Overlay/overlayStore';
import { ProgressDialog } from '../ProgressDialog';
import { createNavigationTheme, createPaperTheme } from '../theme/createThemes';
import { useColors, useIsDark } from '../theme/useColors';
import { ToastHost } from '../Toast/ToastHost';
import { useIsUiReady } from './useIsUiReady';

/** Hides the screens from screen readers while a sheet or dialog covers them. */
function ScreenLayer({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden={useHasOverlay()} collapsable={false} className="flex-1 bg-background">
      {children}
    </View>
  );
}

/** Sheets render here, so every context that their content reads must be provided above. */
export function UiProvider({ children }: { children: ReactNode }) {
  const colors = useColors();
  const isDark = useIsDark();
  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
  const navigationTheme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  const isReady = useIsUiReady();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="auto" />
            {/* The inner host keeps toasts above sheets and dialogs. */}
            <Portal.Host>
              <ScreenLayer>{children}</ScreenLayer>
              <ProgressDialog />
              <ConfirmDialog />
            </Portal.Host>
            <ToastHost />
          </PaperProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
