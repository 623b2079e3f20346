import { useAuthState } from '~/entity/auth';
import { useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';

import { messages } from '../../locales';

export function SignOutNotice() {
  const t = useTranslation(messages);
  const state = useAuthState();
  if (state.status !== 'signedOut') return null;
  const { reason, unsentCount } = state;
  return (
    <>
      {reason && reason !== 'userRequest' && <Notice tone="warning" message={t(reason)} />}
      {unsentCount > 0 && (
        <Notice icon="cloud-upload-outline" message={t('unsentRecords', { count: unsentCount })} />
      )}
    </>
  );
}
