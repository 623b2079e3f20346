import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createPdf, printDocument, type PrintableDocument } from '~/shared/document';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { Button } from '~/shared/ui';

import { messages } from '../../locales';

interface DocumentActionsProps {
  readDocument: () => Promise<PrintableDocument>;
  /** Selects the WhatsApp chat. With null the user selects it. */
  phone: string | null;
  /** Buttons that precede Print and Share PDF. */
  children?: ReactNode;
}

export function DocumentActions({ readDocument, phone, children }: DocumentActionsProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const services = useServices();

  async function sharePdf() {
    const file = await createPdf(services, await readDocument());
    await services.share.shareFileToWhatsApp(file, phone);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {children}
      <Button
        variant="neutral"
        icon="print-outline"
        label={translateCommon('print')}
        onPress={async () => printDocument(services, await readDocument())}
        className="grow"
      />
      <Button icon="logo-whatsapp" label={t('sharePdf')} onPress={sharePdf} className="grow" />
    </View>
  );
}
