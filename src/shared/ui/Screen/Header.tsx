import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { commonMessages, useTranslation } from '~/shared/i18n';

import { useGoBack } from '../hooks/useGoBack';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const BUTTON_WIDTH = 48;

export interface HeaderProps {
  title?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  hasBackButton?: boolean;
  onBack?: () => void;
}

export function Header({ title, actions, hasBackButton = true, onBack }: HeaderProps) {
  const t = useTranslation(commonMessages);
  const goBack = useGoBack();
  const [actionsWidth, setActionsWidth] = useState(BUTTON_WIDTH);
  return (
    <View className="min-h-14 flex-row items-center px-2">
      {/* Mirrors the actions to centre the title, and shrinks first when the title is long. */}
      <View style={{ width: actionsWidth, minWidth: BUTTON_WIDTH, flexShrink: 1000 }}>
        {hasBackButton && (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('back')}
            onPress={onBack ?? goBack}
          />
        )}
      </View>
      <View className="shrink grow p-1">
        {title ? (
          <Text role="heading" variant="subheading" numberOfLines={2} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        className="min-w-12 flex-row items-center justify-end">
        {actions}
      </View>
    </View>
  );
}
