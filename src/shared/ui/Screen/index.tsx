import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonMessages, useTranslation } from '~/shared/i18n';

import { useGoBack } from '../hooks/useGoBack';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

interface ScreenProps extends ScreenBodyProps {
  title?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  hasBackButton?: boolean;
  onBack?: () => void;
}

/** A stack screen with a centred title. */
export function Screen({ title, actions, hasBackButton = true, onBack, ...body }: ScreenProps) {
  const t = useTranslation(commonMessages);
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center px-2">
        <View className="min-w-12 shrink-0 grow">
          {hasBackButton && (
            <IconButton
              icon="chevron-back"
              accessibilityLabel={t('back')}
              onPress={onBack ?? goBack}
            />
          )}
        </View>
        {title ? (
          <Text role="heading" variant="subheading" numberOfLines={1} className="shrink px-1">
            {title}
          </Text>
        ) : null}
        <View className="min-w-12 shrink-0 grow flex-row justify-end">{actions}</View>
      </View>
      <ScreenBody {...body} bottomInset={insets.bottom} />
    </View>
  );
}
