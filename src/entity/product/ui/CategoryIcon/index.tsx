import type { CategoryKind } from '~/shared/api';
import { useShopStore } from '~/shared/storage';
import { IconTile, type IconName, type Tone } from '~/shared/ui';

const APPEARANCES: Record<CategoryKind | 'other', { icon: IconName; tone: Tone }> = {
  fertilizer: { icon: 'leaf-outline', tone: 'primary' },
  pesticide: { icon: 'bug-outline', tone: 'info' },
  seed: { icon: 'flower-outline', tone: 'warning' },
  fungicide: { icon: 'flask-outline', tone: 'info' },
  other: { icon: 'cube-outline', tone: 'secondary' },
};

export function CategoryIcon({ categoryId, size }: { categoryId: string; size?: number }) {
  const kind = useShopStore().catalogue.category.get(categoryId)?.kind;
  return <IconTile {...APPEARANCES[kind ?? 'other']} size={size} />;
}
