import { View } from 'react-native';

import { AGE_BANDS, type AgeBand, type CustomerDues } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { sumItems } from '~/shared/lib';
import { Amount, Pressable, Text, useColors } from '~/shared/ui';

import { messages } from '../../locales';
import { BAND_TONES } from '../../model/bandTones';

interface AgeBandsProps {
  dues: readonly CustomerDues[];
  selectedBand: AgeBand | null;
  onChange: (band: AgeBand | null) => void;
}

/** The total of each band. A tap filters by the band, and a second tap clears the filter. */
export function AgeBands({ dues, selectedBand, onChange }: AgeBandsProps) {
  const t = useTranslation(messages);
  const colors = useColors();
  const bands = AGE_BANDS.map((band) => ({
    band,
    paise: sumItems(dues, (row) => row.paiseByBand[band]),
    backgroundColor: colors[BAND_TONES[band]],
  }));

  return (
    <View className="gap-2 pt-2">
      <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {bands.map(
          ({ band, paise, backgroundColor }) =>
            paise > 0 && <View key={band} style={{ flex: paise, backgroundColor }} />
        )}
      </View>
      <View role="group" aria-label={t('ageBand')} className="-mx-2 flex-row flex-wrap">
        {bands.map(({ band, paise, backgroundColor }) => (
          <Pressable
            key={band}
            role="checkbox"
            aria-checked={band === selectedBand}
            onPress={() => onChange(band === selectedBand ? null : band)}
            className={`min-h-12 min-w-[50%] grow rounded-xl border px-2 py-0.5 ${band === selectedBand ? 'border-primary bg-background' : 'border-surface bg-surface'}`}>
            <View className="flex-row items-center gap-1.5">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />
              <Text variant="caption" color="secondary">
                {t(band)}
              </Text>
            </View>
            <Amount paise={paise} className="pl-3.5" />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
