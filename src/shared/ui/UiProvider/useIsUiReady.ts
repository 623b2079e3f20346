import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { Mukta_700Bold } from '@expo-google-fonts/mukta/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { restoreLanguage } from '~/shared/i18n';
import { useServices } from '~/shared/services';

const FONTS = { Mukta_400Regular, Mukta_600SemiBold, Mukta_700Bold, ...Ionicons.font };

/** Loads the fonts and the language. After a failure the app starts with the defaults. */
export function useIsUiReady(): boolean {
  const { keyValueStore, deviceLanguageCode, crashReporter } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);

  useEffect(() => {
    restoreLanguage(keyValueStore, deviceLanguageCode)
      .catch((error: unknown) => crashReporter.captureException(error))
      .finally(() => setIsLanguageRestored(true));
  }, [keyValueStore, deviceLanguageCode, crashReporter]);

  return isLanguageRestored && (areFontsLoaded || fontError !== null);
}
