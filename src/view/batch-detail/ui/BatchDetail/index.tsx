import { useState } from 'react';
import { View } from 'react-native';

import { formatBatchLabel } from '~/entity/product';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, IconButton, Screen, SegmentedControl } from '~/shared/ui';

import { messages } from '../../locales';
import { AdjustSheet } from '../AdjustSheet';
import { BatchCard } from '../BatchCard';
import type { BatchProps } from '../../model/BatchProps';
import { BuyerList } from '../BuyerList';
import { EditBatchSheet } from '../EditBatchSheet';
import { MovementList } from '../MovementList';

const LIST_NAMES = ['movements', 'buyers'] as const;

export function BatchDetail(props: BatchProps) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { isOwner } = useShopStore();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('movements');
  const [openSheet, setOpenSheet] = useState<'adjust' | 'edit' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const header = (
    <View className="gap-3 py-1">
      <BatchCard {...props} />
      <SegmentedControl
        accessibilityLabel={t('history')}
        options={LIST_NAMES.map((value) => ({ value, label: t(value) }))}
        value={listName}
        onChange={setListName}
      />
    </View>
  );
  const editButton = (
    <IconButton
      icon="create-outline"
      accessibilityLabel={t('edit')}
      onPress={() => setOpenSheet('edit')}
    />
  );
  return (
    <Screen
      title={formatBatchLabel(props.batch.batchNumber, language)}
      isScrollable={false}
      actions={isOwner && editButton}
      footer={isOwner && <Button label={t('adjust')} onPress={() => setOpenSheet('adjust')} />}>
      {listName === 'movements' ? (
        <MovementList {...props} header={header} />
      ) : (
        <BuyerList {...props} header={header} />
      )}
      {openSheet === 'adjust' && <AdjustSheet {...props} onClose={closeSheet} />}
      {openSheet === 'edit' && <EditBatchSheet {...props} onClose={closeSheet} />}
    </Screen>
  );
}
