import { View } from 'react-native';

import {
  commonMessages,
  LANGUAGES,
  previewLanguage,
  useLanguage,
  useSaveLanguage,
  useTranslation,
} from '~/shared/i18n';
import { Button, Logo, Screen, Text } from '~/shared/ui';

import { messages } from '../../locales';
import { LanguageCard } from '../LanguageCard';

export function LanguagePickerView() {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const selectedLanguage = useLanguage();
  const saveLanguage = useSaveLanguage();
  return (
    <Screen
      hasBackButton={false}
      footer={
        <Button
          label={translateCommon('continue')}
          onPress={() => saveLanguage(selectedLanguage)}
        />
      }>
      <View className="grow items-center justify-center pb-2">
        <Logo size={88} />
        <Text role="heading" variant="title" className="pt-3">
          {t('appName')}
        </Text>
        <Text color="secondary" className="text-center">
          {t('tagline')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('title')} className="gap-2">
        <Text variant="subheading">{t('title')}</Text>
        {LANGUAGES.map((language) => (
          <LanguageCard
            key={language}
            language={language}
            isSelected={language === selectedLanguage}
            onPress={() => previewLanguage(language)}
          />
        ))}
      </View>
    </Screen>
  );
}
