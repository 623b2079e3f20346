import { LANGUAGE_NAMES, type Language } from '~/shared/i18n';
import { Icon, Pressable, Text } from '~/shared/ui';

interface LanguageCardProps {
  language: Language;
  isSelected: boolean;
  onPress: () => void;
}

export function LanguageCard({ language, isSelected, onPress }: LanguageCardProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-16 flex-row items-center rounded-2xl border-2 px-4 ${isSelected ? 'border-primary bg-primary-container' : 'border-surface bg-surface'}`}>
      <Text variant="heading" color={isSelected ? 'primary' : 'foreground'} className="flex-1">
        {LANGUAGE_NAMES[language]}
      </Text>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Pressable>
  );
}
