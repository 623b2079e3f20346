import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { IconTile, ListRow, SectionHeader } from '~/shared/ui';

import { messages } from '../../locales';

const SECTIONS = [
  {
    titleKey: 'shopSection',
    rows: [
      { key: 'shop', icon: 'storefront-outline', href: '/settings/shop' },
      { key: 'printing', icon: 'print-outline', href: '/settings/printing' },
      { key: 'branding', icon: 'image-outline', href: '/settings/branding' },
      { key: 'staff', icon: 'people-outline', href: '/settings/staff' },
      { key: 'devices', icon: 'phone-portrait-outline', href: '/settings/devices' },
    ],
  },
  {
    titleKey: 'recordsSection',
    rows: [
      { key: 'backup', icon: 'shield-checkmark-outline', href: '/settings/backup' },
      { key: 'exportBills', icon: 'download-outline', href: '/settings/export-bills' },
    ],
  },
] as const;

export function OwnerSections() {
  const t = useTranslation(messages);
  return SECTIONS.map(({ titleKey, rows }) => (
    <View key={titleKey}>
      <SectionHeader title={t(titleKey)} />
      {rows.map(({ key, icon, href }) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} />}
          title={t(key)}
          subtitle={t(`${key}Hint`)}
          hasChevron
          onPress={() => router.navigate(href)}
        />
      ))}
    </View>
  ));
}
