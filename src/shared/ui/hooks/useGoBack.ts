import { router, useNavigation } from 'expo-router';

/** Returns a function that leaves the screen once, to Home when a link opened it directly. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return function goBack() {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
