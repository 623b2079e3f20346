import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

/** A stack screen with a centred title. */
export function Screen({
  title,
  actions,
  hasBackButton,
  onBack,
  ...body
}: HeaderProps & ScreenBodyProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <Header title={title} actions={actions} hasBackButton={hasBackButton} onBack={onBack} />
      <ScreenBody {...body} bottomInset={insets.bottom} />
    </View>
  );
}
