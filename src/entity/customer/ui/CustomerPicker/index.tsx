import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { CustomerRecord } from '~/shared/api';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { useShopValue, type ShopStore } from '~/shared/storage';
import { EmptyState, IconTile, List, ListRow, NoResults, SearchField } from '~/shared/ui';

import { listCustomers, type CustomerOrder } from '../../api/listCustomers';
import { messages } from '../../locales';
import { searchCustomers } from '../../model/searchCustomers';
import { CustomerRow } from '../CustomerRow';
import { NewCustomerSheet } from '../NewCustomerSheet';

/** A longer list is searched more often than scrolled, so the keyboard opens with it. */
const MAX_COUNT_WITHOUT_KEYBOARD = 6;

export interface CustomerPickerProps {
  onSelect: (customer: CustomerRecord) => void;
  /** Adds a walk-in row. */
  onSelectWalkIn?: () => void;
  order?: CustomerOrder;
}

/** The content of a non-scrolling sheet: search, the customers, and adding a new one. */
export function CustomerPicker({ onSelect, onSelectWalkIn, order = 'name' }: CustomerPickerProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const customers = useShopValue(
    useCallback((store: ShopStore) => listCustomers(store, 'all', order), [order])
  );
  const matches = useMemo(() => searchCustomers(customers, query), [customers, query]);

  const addRow = (
    <ListRow
      leading={<IconTile icon="person-add-outline" shape="circle" />}
      title={t('newCustomer')}
      titleColor="primary"
      onPress={() => setIsAdding(true)}
    />
  );
  const walkInRow = onSelectWalkIn && (
    <ListRow
      leading={<IconTile icon="walk-outline" tone="info" shape="circle" />}
      title={translateCommon('walkIn')}
      subtitle={t('walkInHint')}
      onPress={onSelectWalkIn}
    />
  );
  // Matches come first during a search, because few rows fit above the keyboard.
  const hasSearchResults = query !== '' && matches.length > 0;

  return (
    <View className="flex-1 gap-1 pt-1">
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('search')}
        autoFocus={customers.length > MAX_COUNT_WITHOUT_KEYBOARD}
      />
      <List
        items={matches}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow customer={customer} onPress={() => onSelect(customer)} />
        )}
        header={
          <>
            {!hasSearchResults && addRow}
            {query === '' && walkInRow}
          </>
        }
        footer={hasSearchResults ? addRow : null}
        empty={
          query === '' ? (
            <EmptyState isCompact icon="people-outline" title={t('noCustomers')} />
          ) : (
            <NoResults message={t('noMatch')} />
          )
        }
      />
      {isAdding && (
        <NewCustomerSheet
          query={query}
          onClose={() => setIsAdding(false)}
          onSaved={(customer) => {
            setIsAdding(false);
            onSelect(customer);
          }}
        />
      )}
    </View>
  );
}
