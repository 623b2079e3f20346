import { View } from 'react-native';

import { createBuyer } from '~/entity/bill';
import { createStatementDocument, readPrintOptions, type Statement } from '~/entity/document';
import type { CustomerRecord } from '~/shared/api';
import { createPdf, printDocument } from '~/shared/document';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { Button } from '~/shared/ui';
import { billActionMessages } from '~/widget/bill-actions';

interface StatementActionsProps {
  statement: Statement;
  customer: CustomerRecord;
}

export function StatementActions({ statement, customer }: StatementActionsProps) {
  const t = useTranslation(billActionMessages);
  const translateCommon = useTranslation(commonMessages);
  const services = useServices();
  const store = useShopStore();

  async function readDocument() {
    const { shop } = store;
    const options = await readPrintOptions(store, services.files, shop);
    return createStatementDocument(
      statement,
      { seller: shop, buyer: createBuyer(customer, shop) },
      options
    );
  }

  async function shareStatement() {
    const file = await createPdf(services, await readDocument());
    await services.share.shareFileToWhatsApp(file, customer.phone);
  }

  return (
    <View className="flex-row gap-2">
      <Button
        variant="neutral"
        icon="print-outline"
        label={translateCommon('print')}
        onPress={async () => printDocument(services, await readDocument())}
        className="grow"
      />
      <Button
        icon="logo-whatsapp"
        label={t('sharePdf')}
        onPress={shareStatement}
        className="grow"
      />
    </View>
  );
}
