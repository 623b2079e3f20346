import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { IconButton, IconTile, ListRow, Sheet, Spinner } from '~/shared/ui';

import { messages } from '../../locales';
import { useShareReport, type CreateReport } from './useShareReport';

const FORMATS = [
  { format: 'pdf', icon: 'document-text-outline', tone: 'danger' },
  { format: 'spreadsheet', icon: 'grid-outline', tone: 'primary' },
] as const;

interface ShareReportButtonProps {
  /** Undefined while there is no report to share. */
  createReport: CreateReport | undefined;
}

/** A header button that offers the report as a PDF and as a spreadsheet. */
export function ShareReportButton({ createReport }: ShareReportButtonProps) {
  const t = useTranslation(messages);
  const [isOpen, setIsOpen] = useState(false);
  const [shareReport, isSharing] = useShareReport(createReport);

  return (
    <>
      {isSharing ? (
        <View className="h-12 w-12 items-center justify-center">
          <Spinner />
        </View>
      ) : (
        <IconButton
          icon="share-outline"
          accessibilityLabel={t('shareReport')}
          isDisabled={!createReport}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('shareReport')}>
        <View>
          {FORMATS.map(({ format, icon, tone }, index) => (
            <ListRow
              key={format}
              hasChevron
              hasDivider={index === 0}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(format)}
              subtitle={t(`${format}Description`)}
              onPress={() => {
                setIsOpen(false);
                void shareReport(format);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
