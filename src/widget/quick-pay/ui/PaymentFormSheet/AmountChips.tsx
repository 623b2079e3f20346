import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Chip, ChipRow } from '~/shared/ui';

import { messages } from '../../locales';
import { suggestAmounts } from '../../model/suggestAmounts';

interface AmountChipsProps {
  outstandingPaise: number;
  onSelect: (amountPaise: number) => void;
}

export function AmountChips({ outstandingPaise, onSelect }: AmountChipsProps) {
  const t = useTranslation(messages);
  return (
    <ChipRow>
      {outstandingPaise > 0 && (
        <Chip
          label={t('full', { amount: formatMoney(outstandingPaise) })}
          onPress={() => onSelect(outstandingPaise)}
        />
      )}
      {suggestAmounts(outstandingPaise).map((paise) => (
        <Chip key={paise} label={formatMoney(paise)} onPress={() => onSelect(paise)} />
      ))}
    </ChipRow>
  );
}
