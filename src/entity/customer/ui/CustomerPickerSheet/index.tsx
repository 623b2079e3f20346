import { useTranslation } from '~/shared/i18n';
import { Sheet } from '~/shared/ui';

import { messages } from '../../locales';
import { CustomerPicker, type CustomerPickerProps } from '../CustomerPicker';

interface CustomerPickerSheetProps extends Omit<CustomerPickerProps, 'order'> {
  isOpen: boolean;
  /** Also called after a selection. */
  onClose: () => void;
}

export function CustomerPickerSheet({
  isOpen,
  onClose,
  onSelect,
  onSelectWalkIn,
}: CustomerPickerSheetProps) {
  const t = useTranslation(messages);

  function selectWalkIn() {
    onSelectWalkIn?.();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('chooseCustomer')} isScrollable={false}>
      <CustomerPicker
        onSelect={(customer) => {
          onSelect(customer);
          onClose();
        }}
        onSelectWalkIn={onSelectWalkIn && selectWalkIn}
      />
    </Sheet>
  );
}
