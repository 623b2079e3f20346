import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { IconButton, IconTile, ListRow, Sheet } from '~/shared/ui';

import { messages } from '../../locales';

const MENU_ITEMS = [
  { key: 'importContacts', icon: 'people-outline', path: '/customers/contacts' },
  { key: 'importFile', icon: 'document-text-outline', path: '/import?kind=customers' },
  { key: 'archived', icon: 'archive-outline', path: '/customers/archived' },
] as const;

export function CustomersMenu() {
  const t = useTranslation(messages);
  const { isOwner } = useShopStore();
  const [isOpen, setIsOpen] = useState(false);
  const items = MENU_ITEMS.filter(({ key }) => isOwner || key !== 'importFile');
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('more')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('more')}>
        <View>
          {items.map(({ key, icon, path }, index) => (
            <ListRow
              key={key}
              hasChevron
              hasDivider={index < items.length - 1}
              leading={<IconTile icon={icon} />}
              title={t(key)}
              onPress={() => {
                setIsOpen(false);
                router.navigate(path);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
