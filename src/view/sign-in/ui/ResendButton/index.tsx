import { useEffect, useState } from 'react';

import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { Button, Text } from '~/shared/ui';

import { messages } from '../../locales';

interface ResendButtonProps {
  resendAt: number;
  onPress: () => Promise<void>;
}

/** Counts down to `resendAt`. Remount it with a `key` when `resendAt` changes. */
export function ResendButton({ resendAt, onPress }: ResendButtonProps) {
  const t = useTranslation(messages);
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  // Reads the clock instead of counting ticks, because timers pause while the user reads the SMS.
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  const remainingSeconds = Math.ceil((resendAt - now) / 1000);
  if (remainingSeconds <= 0) return <Button variant="text" label={t('resend')} onPress={onPress} />;
  return <Text color="secondary">{t('resendIn', { count: remainingSeconds })}</Text>;
}
