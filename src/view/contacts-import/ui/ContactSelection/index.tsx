import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { commonMessages, useTranslation } from '~/shared/i18n';
import { formatPhone } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import {
  Avatar,
  Button,
  Chip,
  List,
  NoResults,
  OptionRow,
  Screen,
  SearchField,
  Text,
  useCancellableTask,
  useSingleFlight,
  useUnsavedChangesGuard,
} from '~/shared/ui';

import { importContacts } from '../../api/importContacts';
import { messages } from '../../locales';
import type { ContactList, MobileContact } from '../../model/parseContacts';
import type { ImportCounts } from '../ImportResult';
import { useContactSelection } from './useContactSelection';

interface ContactSelectionProps extends ContactList {
  onImported: (counts: ImportCounts) => void;
}

export function ContactSelection({ contacts, invalidCount, onImported }: ContactSelectionProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const store = useShopStore();
  const runTask = useCancellableTask();
  const [query, setQuery] = useState('');
  const selection = useContactSelection(contacts, useDeferredValue(query));
  const selectedCount = selection.selectedContacts.length;
  useUnsavedChangesGuard(selectedCount > 0);

  const [addCustomers] = useSingleFlight(async () => {
    const storedCount = contacts.filter(selection.isStored).length;
    const addedCount = await runTask(t('adding'), (context) =>
      importContacts(store, selection.selectedContacts, context)
    );
    if (addedCount === undefined) return;
    onImported({ addedCount, storedCount: storedCount + selectedCount - addedCount, invalidCount });
  }, translateCommon('saveFailed'));

  function renderContact(contact: MobileContact) {
    const phone = formatPhone(contact.phone);
    const isStored = selection.isStored(contact);
    return (
      <OptionRow
        role="checkbox"
        leading={<Avatar name={contact.name} />}
        label={contact.name}
        description={isStored ? t('alreadyStored', { phone }) : phone}
        isChecked={selection.isSelected(contact)}
        isDisabled={isStored}
        onPress={() => selection.toggleContact(contact)}
      />
    );
  }

  const toolbar = (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('search')} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="captionStrong" color="secondary" className="grow">
          {t('contactCount', { count: selection.matches.length })}
        </Text>
        {selectedCount > 0 && (
          <Chip label={t('clearSelection')} onPress={selection.clearSelection} />
        )}
        <Chip label={t('selectAll')} onPress={selection.selectMatches} />
      </View>
    </>
  );
  const footer = (
    <Button
      label={selectedCount > 0 ? t('add', { count: selectedCount }) : t('selectFirst')}
      isDisabled={selectedCount === 0}
      onPress={addCustomers}
    />
  );

  return (
    <Screen title={t('title')} isScrollable={false} toolbar={toolbar} footer={footer}>
      <List
        items={selection.matches}
        getKey={(contact) => contact.phone}
        renderItem={renderContact}
        empty={<NoResults />}
      />
    </Screen>
  );
}
