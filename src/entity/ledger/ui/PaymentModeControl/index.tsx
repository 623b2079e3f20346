import { zPaymentMode, type PaymentMode } from '~/shared/api';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { SegmentedControl } from '~/shared/ui';

import { messages } from '../../locales';

interface PaymentModeControlProps {
  value: PaymentMode;
  onChange: (mode: PaymentMode) => void;
}

export function PaymentModeControl(props: PaymentModeControlProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  return (
    <SegmentedControl
      {...props}
      options={zPaymentMode.options.map((value) => ({ value, label: translateCommon(value) }))}
      accessibilityLabel={t('paymentMode')}
    />
  );
}
