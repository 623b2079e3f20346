import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fieldErrorMessages, useTranslation } from '~/shared/i18n';

import { messages } from '../locales';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** A key of `fieldErrorMessages`, or translated text. */
  error?: string;
  /** Shown in the error row while there is no error. */
  hint?: string;
  isOptional?: boolean;
  className?: string;
}

function isErrorKey(error: string): error is keyof typeof fieldErrorMessages.en {
  return error in fieldErrorMessages.en;
}

/** A label, a control, and an error row that keeps its height so that the form does not shift. */
export function Field({
  label,
  error,
  hint,
  isOptional,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  const t = useTranslation(messages);
  const translateError = useTranslation(fieldErrorMessages);
  return (
    <View className={className}>
      <Text variant="captionStrong" className="pb-1">
        {label}
        {isOptional && <Text variant="caption" color="secondary">{` (${t('optional')})`}</Text>}
      </Text>
      {children}
      <View aria-live="polite" className="min-h-[30px] pb-1.5 pt-[3px]">
        {error ? (
          <Text role="alert" variant="caption" color="danger">
            {isErrorKey(error) ? translateError(error) : error}
          </Text>
        ) : hint ? (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
