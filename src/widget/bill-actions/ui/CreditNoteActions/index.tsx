import { View } from 'react-native';

import { readCreditNoteDocument } from '~/entity/document';
import type { BillRecord, SalesReturnRecord } from '~/shared/api';
import { createPdf, printDocument } from '~/shared/document';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { Button } from '~/shared/ui';

import { getBuyerPhone } from '../../api/getBuyerPhone';
import { messages } from '../../locales';

interface CreditNoteActionsProps {
  salesReturn: SalesReturnRecord;
  bill: BillRecord;
}

export function CreditNoteActions({ salesReturn, bill }: CreditNoteActionsProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const services = useServices();
  const store = useShopStore();
  const { number } = salesReturn;

  function readDocument() {
    return readCreditNoteDocument(store, services.files, { salesReturn, bill });
  }

  async function shareCreditNote() {
    const file = await createPdf(services, await readDocument());
    await services.share.shareFileToWhatsApp(file, getBuyerPhone(store, bill));
  }

  return (
    <View className="flex-row flex-wrap gap-x-5">
      <Button
        variant="text"
        icon="logo-whatsapp"
        label={t('sharePdf')}
        accessibilityLabel={t('shareCreditNote', { number })}
        onPress={shareCreditNote}
      />
      <Button
        variant="text"
        icon="print-outline"
        label={translateCommon('print')}
        accessibilityLabel={t('printCreditNote', { number })}
        onPress={async () => printDocument(services, await readDocument())}
      />
    </View>
  );
}
