import { useTranslation } from '~/shared/i18n';
import { Button } from '~/shared/ui';

import { messages } from '../../locales';
import type { EditorProps } from '../../model/EditorProps';

export function AddProductButton({ onOpenSheet }: Pick<EditorProps, 'onOpenSheet'>) {
  const t = useTranslation(messages);
  return (
    <Button
      variant="secondary"
      icon="search-outline"
      label={t('addProduct')}
      onPress={() => onOpenSheet('product')}
    />
  );
}
