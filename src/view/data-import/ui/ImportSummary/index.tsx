import { useState } from 'react';
import { View } from 'react-native';

import {
  fieldMessages,
  listIgnoredHeaders,
  listMissingFields,
  type ColumnMapping,
} from '~/entity/data-import';
import { useTranslation } from '~/shared/i18n';
import { formatCount, groupItems } from '~/shared/lib';
import { Badge, Card, Chip, Notice, Text } from '~/shared/ui';

import { messages } from '../../locales';
import { ColumnSheet } from '../ColumnSheet';
import type { ImportFile } from '../useImportFile';

const STATUS_TONES = { new: 'primary', existing: 'info', invalid: 'danger' } as const;

interface ImportSummaryProps {
  file: ImportFile;
  onChangeMapping: (mapping: ColumnMapping) => Promise<void>;
}

export function ImportSummary({
  file: { name, table, rows },
  onChangeMapping,
}: ImportSummaryProps) {
  const t = useTranslation(messages);
  const translateField = useTranslation(fieldMessages);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const missingNames = listMissingFields(table)
    .map((field) => translateField(field))
    .join(', ');
  const ignoredNames = listIgnoredHeaders(table).join(', ');
  return (
    <View className="gap-3 pb-2">
      <Card className="items-start gap-2">
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {Array.from(
            groupItems(rows, (row) => row.status),
            ([status, { length }]) => (
              <Badge
                key={status}
                tone={STATUS_TONES[status]}
                label={t(`${status}Count`, { rowCount: formatCount(length) })}
              />
            )
          )}
        </View>
        <Chip icon="options-outline" label={t('changeColumns')} onPress={openSheet} />
      </Card>
      {table.sheetName !== null && <Notice message={t('sheetRead', { name: table.sheetName })} />}
      {missingNames ? (
        <Notice
          tone="danger"
          message={t('missingColumns', { names: missingNames })}
          onPress={openSheet}
        />
      ) : null}
      {ignoredNames ? (
        <Notice
          tone="warning"
          message={t('ignoredColumns', { names: ignoredNames })}
          onPress={openSheet}
        />
      ) : null}
      {isSheetOpen && (
        <ColumnSheet
          table={table}
          onClose={() => setIsSheetOpen(false)}
          onSubmit={onChangeMapping}
        />
      )}
    </View>
  );
}
