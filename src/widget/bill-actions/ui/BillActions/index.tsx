import { View } from 'react-native';

import { readBillDocument, readBillSms } from '~/entity/document';
import type { BillRecord } from '~/shared/api';
import { createPdf, printDocument } from '~/shared/document';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { Button, useToast } from '~/shared/ui';

import { getBuyerPhone } from '../../api/getBuyerPhone';
import { messages } from '../../locales';

export function BillActions({ bill }: { bill: BillRecord }) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const services = useServices();
  const store = useShopStore();
  const { showError } = useToast();
  const phone = getBuyerPhone(store, bill);

  async function shareBill() {
    const file = await createPdf(services, await readBillDocument(store, services.files, bill));
    await services.share.shareFileToWhatsApp(file, phone);
  }

  async function printBill() {
    await printDocument(services, await readBillDocument(store, services.files, bill));
  }

  async function composeSms(recipientPhone: string) {
    const isOpened = await services.sms.composeMessage(
      recipientPhone,
      await readBillSms(store, bill)
    );
    if (!isOpened) showError(t('smsUnavailable'));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="neutral"
        label={t('sms')}
        isDisabled={!phone}
        onPress={() => phone && composeSms(phone)}
        className="grow"
      />
      <Button
        variant="neutral"
        icon="print-outline"
        label={translateCommon('print')}
        onPress={printBill}
        className="grow"
      />
      <Button icon="logo-whatsapp" label={t('sharePdf')} onPress={shareBill} className="grow" />
    </View>
  );
}
