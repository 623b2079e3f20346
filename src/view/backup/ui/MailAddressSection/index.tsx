import { useState } from 'react';
import { View } from 'react-native';

import { useActiveShop } from '~/entity/auth';
import { removeMailAddress } from '~/entity/backup';
import { commonMessages, useTranslation } from '~/shared/i18n';
import {
  requestConfirmation,
  IconButton,
  IconTile,
  ListRow,
  SectionHeader,
  useToast,
} from '~/shared/ui';

import { messages } from '../../locales';
import { MailAddressSheet } from '../MailAddressSheet';

interface MailAddressSectionProps {
  address: string | null;
  onChanged: () => Promise<unknown>;
}

export function MailAddressSection({ address, onChanged }: MailAddressSectionProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const { client } = useActiveShop();
  const { showSuccess } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmRemoval(removedAddress: string) {
    const isConfirmed = await requestConfirmation({
      title: t('removeAddress'),
      message: t('removeMessage', { address: removedAddress }),
      confirmLabel: translateCommon('remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMailAddress(client);
    await onChanged();
    showSuccess(t('addressRemoved'));
  }

  async function finishConfirmation() {
    await onChanged();
    showSuccess(t('confirmed'));
    setIsSheetOpen(false);
  }

  return (
    <View>
      <SectionHeader title={t('mailSection')} />
      <ListRow
        leading={<IconTile icon="mail-outline" />}
        title={t(address ? 'addressSet' : 'addAddress')}
        subtitle={address ?? t('addAddressHint')}
        hasChevron={!address}
        onPress={() => setIsSheetOpen(true)}
        action={
          address ? (
            <IconButton
              icon="trash-outline"
              color="danger"
              accessibilityLabel={t('removeAddress')}
              onPress={() => confirmRemoval(address)}
            />
          ) : null
        }
      />
      {isSheetOpen && (
        <MailAddressSheet onConfirmed={finishConfirmation} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
