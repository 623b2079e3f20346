import type { Member } from '~/shared/api';
import { commonMessages, createTranslator, type Language } from '~/shared/i18n/core';
import { formatPhone } from '~/shared/lib';

import { messages } from '../locales';

export function formatMemberName(member: Member | undefined, language: Language): string {
  if (!member) return createTranslator(messages, language)('formerMember');
  if (member.name) return member.name;
  const roleName = createTranslator(commonMessages, language)(member.role);
  return member.role === 'owner' ? roleName : `${roleName} ${formatPhone(member.phone)}`;
}
