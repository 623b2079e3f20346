import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { messages } from '../locales';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const t = useTranslation(messages);
  return (
    <View className="min-h-[52px] flex-row items-center gap-2.5 rounded-xl bg-surface pl-3.5 pr-0.5">
      <Icon name="search-outline" size={20} color="secondary" />
      <Input
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          accessibilityLabel={t('clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
