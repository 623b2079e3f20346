import { useState } from 'react';
import { View } from 'react-native';

import {
  fieldMessages,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportTable,
} from '~/entity/data-import';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { Button, SelectField, Sheet } from '~/shared/ui';

import { messages } from '../../locales';

interface ColumnSheetProps {
  table: ImportTable;
  onClose: () => void;
  onSubmit: (mapping: ColumnMapping) => Promise<void>;
}

export function ColumnSheet({ table, onClose, onSubmit }: ColumnSheetProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const translateField = useTranslation(fieldMessages);
  const [mapping, setMapping] = useState(table.mapping);
  const sampleCells = table.rows[0]?.cells ?? [];
  const columnOptions = (table.header?.cells ?? sampleCells).map((_, index) => ({
    value: index,
    label: table.header?.cells[index] || t('columnNumber', { number: index + 1 }),
    description: sampleCells[index],
  }));

  function submitMapping() {
    onClose();
    return onSubmit(mapping);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('columns')}
      footer={<Button label={translateCommon('done')} onPress={submitMapping} />}>
      <View>
        {IMPORT_FIELDS[table.kind].map((field) => (
          <SelectField<number | undefined>
            key={field}
            label={translateField(field)}
            options={[{ value: undefined, label: t('noColumn') }, ...columnOptions]}
            value={mapping[field]}
            onChange={(columnIndex) => setMapping({ ...mapping, [field]: columnIndex })}
          />
        ))}
      </View>
    </Sheet>
  );
}
