import { readBillDocument, readBillSms } from '~/entity/document';
import type { BillRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { Button, Text, useToast } from '~/shared/ui';

import { getBuyerPhone } from '../../api/getBuyerPhone';
import { messages } from '../../locales';
import { DocumentActions } from '../DocumentActions';

export function BillActions({ bill }: { bill: BillRecord }) {
  const t = useTranslation(messages);
  const { files, sms } = useServices();
  const store = useShopStore();
  const { showError } = useToast();
  const phone = getBuyerPhone(store, bill);

  async function composeSms(recipientPhone: string) {
    const isOpened = await sms.composeMessage(recipientPhone, await readBillSms(store, bill));
    if (!isOpened) showError(t('smsUnavailable'));
  }

  return (
    <>
      {!phone && (
        <Text variant="caption" color="secondary">
          {t('noPhone')}
        </Text>
      )}
      <DocumentActions readDocument={() => readBillDocument(store, files, bill)} phone={phone}>
        <Button
          variant="neutral"
          label={t('sms')}
          isDisabled={!phone}
          onPress={() => phone && composeSms(phone)}
          className="grow"
        />
      </DocumentActions>
    </>
  );
}
