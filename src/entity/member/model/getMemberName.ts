import type { Member } from '~/shared/api';
import { commonMessages, createTranslator, type Language } from '~/shared/i18n/core';
import { formatPhone } from '~/shared/lib';

/** `member` is undefined for an author whom a restored server no longer knows. */
export function getMemberName(member: Member | undefined, language: Language): string {
  const t = createTranslator(commonMessages, language);
  if (!member) return t('staff');
  return member.name ?? (member.role === 'owner' ? t('owner') : formatPhone(member.phone));
}
