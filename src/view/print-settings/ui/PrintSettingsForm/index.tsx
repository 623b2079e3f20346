import { useState } from 'react';
import { View } from 'react-native';

import {
  createBillDocument,
  savePrintSettings,
  type PrintOptions,
  type PrintSettings,
} from '~/entity/document';
import { DocumentPreview, PAPERS } from '~/shared/document';
import {
  commonMessages,
  LANGUAGE_NAMES,
  LANGUAGES,
  useLanguage,
  useTranslation,
  type Language,
} from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { SegmentedControl, SelectChip, Text, useSingleFlight } from '~/shared/ui';

import { messages } from '../../locales';
import { createSampleBill } from '../../model/createSampleBill';

interface PrintSettingsFormProps {
  initialSettings: PrintSettings;
  images: Pick<PrintOptions, 'logoDataUri' | 'signatureDataUri'>;
}

/** Saves each choice at once. */
export function PrintSettingsForm({ initialSettings, images }: PrintSettingsFormProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const appLanguage = useLanguage();
  const store = useShopStore();
  const [settings, setSettings] = useState(initialSettings);

  const [changeSettings] = useSingleFlight(async (changes: Partial<PrintSettings>) => {
    const changedSettings = { ...settings, ...changes };
    await savePrintSettings(store, changedSettings);
    setSettings(changedSettings);
  }, translateCommon('saveFailed'));

  const language = settings.language ?? appLanguage;
  const bill = createSampleBill(store.shop, store.getToday(), language);
  const printable = createBillDocument(
    bill,
    { duePaise: bill.totalPaise, hasReturns: false, cancellationDate: null, account: null },
    { ...images, paper: settings.paper, language }
  );

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('paper')}
        options={PAPERS.map((paper) => ({ value: paper, label: t(paper) }))}
        value={settings.paper}
        onChange={(paper) => changeSettings({ paper })}
      />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="bodyStrong" className="shrink">
          {t('billLanguage')}
        </Text>
        <SelectChip<Language | null>
          title={t('billLanguage')}
          options={[
            { value: null, label: t('appLanguage') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={settings.language}
          onChange={(value) => changeSettings({ language: value })}
        />
      </View>
      <DocumentPreview printable={printable} accessibilityLabel={t('preview')} />
    </>
  );
}
