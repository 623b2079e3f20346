import { ErrorBoundary } from '~/shared/ui';
import { ContactsImportView } from '~/view/contacts-import';

export default function ContactsImportRoute() {
  return (
    <ErrorBoundary>
      <ContactsImportView />
    </ErrorBoundary>
  );
}
