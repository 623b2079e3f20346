import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { IconTile, ListRow, Sheet } from '~/shared/ui';

import { messages } from '../../locales';

export function MoreSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const t = useTranslation(messages);

  function openRoute(path: string) {
    onClose();
    router.navigate(path);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('title')}>
      <View>
        <ListRow
          leading={<IconTile icon="grid-outline" />}
          title={t('categories')}
          subtitle={t('categoriesHint')}
          hasChevron
          onPress={() => openRoute('/categories')}
        />
        <ListRow
          leading={<IconTile icon="document-attach-outline" />}
          title={t('import')}
          subtitle={t('importHint')}
          hasChevron
          hasDivider={false}
          onPress={() => openRoute('/import?kind=products')}
        />
      </View>
    </Sheet>
  );
}
