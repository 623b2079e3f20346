import { stockStatusMessages, type Inventory } from '~/entity/product';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { formatCount } from '~/shared/lib';
import { Chip, ChipRow } from '~/shared/ui';

import { PRODUCT_FILTERS, type ProductFilter } from '../../model/productFilter';

const PERMANENT_FILTERS: ProductFilter[] = ['lowStock', 'nearExpiry'];

interface FilterChipsProps {
  inventory: Inventory;
  value: ProductFilter | undefined;
  onChange: (filter: ProductFilter | undefined) => void;
}

export function FilterChips({ inventory, value, onChange }: FilterChipsProps) {
  const t = useTranslation(stockStatusMessages);
  const translateCommon = useTranslation(commonMessages);
  const counts = { ...inventory.statusCounts, archived: inventory.archivedProducts.length };
  const filters = PRODUCT_FILTERS.filter(
    (filter) => counts[filter] > 0 || filter === value || PERMANENT_FILTERS.includes(filter)
  );
  return (
    <ChipRow>
      <Chip
        label={translateCommon('all')}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={`${t(filter)} ${formatCount(counts[filter])}`}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
