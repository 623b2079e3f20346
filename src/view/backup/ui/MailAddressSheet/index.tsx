import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { Button, FormTextField, Sheet } from '~/shared/ui';

import { messages } from '../../locales';
import { useMailAddressForms } from '../useMailAddressForms';

interface MailAddressSheetProps {
  onConfirmed: () => Promise<void>;
  onClose: () => void;
}

export function MailAddressSheet({ onConfirmed, onClose }: MailAddressSheetProps) {
  const t = useTranslation(messages);
  const { sentAddress, addressForm, codeForm, submitAddress, submitCode, returnToAddress } =
    useMailAddressForms(onConfirmed);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('sheetTitle')}
      isDirty={addressForm.formState.isDirty}
      footer={
        <Button
          label={t(sentAddress ? 'verify' : 'sendCode')}
          onPress={sentAddress ? submitCode : submitAddress}
        />
      }>
      {sentAddress ? (
        <View>
          <FormTextField
            control={codeForm.control}
            name="code"
            kind="digits"
            autoComplete="one-time-code"
            label={t('code')}
            hint={t('codeSentTo', { address: sentAddress })}
            onSubmitEditing={submitCode}
          />
          <Button
            variant="text"
            label={t('restart')}
            className="self-start"
            onPress={returnToAddress}
          />
        </View>
      ) : (
        <FormTextField
          control={addressForm.control}
          name="address"
          kind="email"
          autoComplete="email"
          label={t('address')}
          hint={t('addressWarning')}
          onSubmitEditing={submitAddress}
        />
      )}
    </Sheet>
  );
}
