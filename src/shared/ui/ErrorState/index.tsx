import type { ReactNode } from 'react';

import { commonMessages, useTranslation } from '~/shared/i18n';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { messages } from '../locales';

interface ErrorStateProps {
  onRetry: () => unknown;
  title?: string;
  message?: string;
  children?: ReactNode;
}

export function ErrorState({ onRetry, title, message, children }: ErrorStateProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('errorTitle')}
      message={message ?? t('errorMessage')}>
      <Button label={translateCommon('retry')} icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
