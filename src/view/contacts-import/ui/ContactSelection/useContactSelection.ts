import { useMemo, useState } from 'react';

import { indexCustomersByPhone } from '~/entity/customer';
import { SearchIndex } from '~/shared/search';
import { useShopValue } from '~/shared/storage';

import type { MobileContact } from '../../model/parseContacts';

/** The selection is kept across searches, and never includes a number that is already stored. */
export function useContactSelection(contacts: readonly MobileContact[], query: string) {
  const [index] = useState(() => new SearchIndex<MobileContact>((item) => [item.name, item.phone]));
  const [selection, setSelection] = useState<ReadonlySet<MobileContact>>(new Set());
  const customersByPhone = useShopValue(indexCustomersByPhone);
  const matches = useMemo(() => index.search(contacts, query), [index, contacts, query]);
  const isStored = (contact: MobileContact) => customersByPhone.has(contact.phone);
  const selectedContacts = useMemo(
    () => Array.from(selection).filter(({ phone }) => !customersByPhone.has(phone)),
    [selection, customersByPhone]
  );

  function toggleContact(contact: MobileContact) {
    const nextSelection = new Set(selection);
    if (!nextSelection.delete(contact)) nextSelection.add(contact);
    setSelection(nextSelection);
  }

  return {
    matches,
    selectedContacts,
    isStored,
    isSelected: (contact: MobileContact) => selection.has(contact) && !isStored(contact),
    toggleContact,
    selectMatches: () => setSelection(new Set([...selection, ...matches])),
    clearSelection: () => setSelection(new Set()),
  };
}
