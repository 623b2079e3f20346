import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { commonMessages, LANGUAGE_NAMES, useLanguage, useTranslation } from '~/shared/i18n';
import { formatPhone } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import {
  Card,
  IconTile,
  LanguageSheet,
  ListRow,
  Logo,
  Screen,
  SectionHeader,
  Text,
} from '~/shared/ui';

import { messages } from '../../locales';
import { OwnerSections } from '../OwnerSections';
import { SignOutButton } from '../SignOutButton';

export function SettingsView() {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const language = useLanguage();
  const { shop, session, outbox, isOwner } = useShopStore();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <Screen title={t('title')}>
      <Card className="flex-row items-center gap-3">
        <Logo size={48} />
        <View className="flex-1">
          <Text variant="subheading">{shop.name}</Text>
          <Text variant="caption" color="secondary">
            {`${translateCommon(session.role)} · ${formatPhone(session.phone)}`}
          </Text>
        </View>
      </Card>
      <View>
        <SectionHeader title={t('phoneSection')} />
        <ListRow
          leading={<IconTile icon="language-outline" tone="info" />}
          title={translateCommon('language')}
          subtitle={LANGUAGE_NAMES[language]}
          hasChevron
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <ListRow
          leading={<IconTile icon="sync-outline" tone="info" />}
          title={t('sync')}
          subtitle={
            outbox.unsentCount > 0 ? t('unsent', { count: outbox.unsentCount }) : t('synced')
          }
          hasChevron
          onPress={() => router.navigate('/settings/sync')}
        />
        {isOwner && <OwnerSections />}
      </View>
      <SignOutButton />
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </Screen>
  );
}
