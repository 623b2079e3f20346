import { useState } from 'react';

import { useTranslation } from '~/shared/i18n';
import { QueryResult, Screen } from '~/shared/ui';

import { messages } from '../../locales';
import { ContactSelection } from '../ContactSelection';
import { ImportResult, type ImportCounts } from '../ImportResult';
import { NoContacts } from '../NoContacts';
import { useDeviceContacts } from '../useDeviceContacts';

export function ContactsImportView() {
  const t = useTranslation(messages);
  const query = useDeviceContacts();
  const [counts, setCounts] = useState<ImportCounts | null>(null);

  if (counts) return <ImportResult {...counts} />;
  if (query.data?.contacts.length) {
    return <ContactSelection {...query.data} onImported={setCounts} />;
  }
  return (
    <Screen title={t('title')}>
      <QueryResult query={query} errorMessage={t('readFailed')}>
        {(contactList) => <NoContacts isPermissionDenied={contactList === null} />}
      </QueryResult>
    </Screen>
  );
}
