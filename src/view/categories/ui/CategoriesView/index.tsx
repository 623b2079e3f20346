import { useState } from 'react';
import { View } from 'react-native';

import {
  CategoryIcon,
  countCategoryProducts,
  getCategoryName,
  listCategories,
} from '~/entity/product';
import type { CategoryRecord } from '~/shared/api';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, ListRow, Screen } from '~/shared/ui';

import { messages } from '../../locales';
import { CategorySheet } from '../CategorySheet';

export function CategoriesView() {
  const t = useTranslation(messages);
  const language = useLanguage();
  const store = useShopStore();
  const [sheet, setSheet] = useState<{ category?: CategoryRecord } | null>(null);
  return (
    <Screen
      title={t('title')}
      footer={<Button icon="add" label={t('add')} onPress={() => setSheet({})} />}>
      <View>
        {listCategories(store).map((category) => (
          <ListRow
            key={category.id}
            leading={<CategoryIcon categoryId={category.id} />}
            title={getCategoryName(category, language)}
            subtitle={t('productCount', { count: countCategoryProducts(store, category.id) })}
            hasChevron
            onPress={() => setSheet({ category })}
          />
        ))}
      </View>
      {sheet && <CategorySheet category={sheet.category} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
