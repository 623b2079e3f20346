import { useAuthController } from '~/entity/auth';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, requestConfirmation } from '~/shared/ui';

import { messages } from '../../locales';

export function SignOutButton() {
  const t = useTranslation(messages);
  const controller = useAuthController();
  const { outbox } = useShopStore();

  async function signOut() {
    const count = outbox.unsentCount;
    const isConfirmed = await requestConfirmation({
      title: t('signOutTitle'),
      message: count > 0 ? t('signOutUnsent', { count }) : t('signOutMessage'),
      confirmLabel: t('signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await controller.signOut();
  }

  return (
    <Button
      variant="danger"
      icon="log-out-outline"
      label={t('signOut')}
      onPress={signOut}
      className="mt-3"
    />
  );
}
