import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { useServices } from '~/shared/services';
import { QueryResult } from '~/shared/ui';

import { loadFonts } from '../../api/loadFonts';
import { getPaperWidthPixels, isRollPaper } from '../../model/paper';
import { renderPage, type PrintableDocument } from '../../model/renderPage';

interface DocumentPreviewProps {
  printable: PrintableDocument;
  accessibilityLabel: string;
}

/** Shows the page as it prints. It fills its parent, which needs a bounded height. */
export function DocumentPreview({ printable, accessibilityLabel }: DocumentPreviewProps) {
  const { files, components } = useServices();
  const fontsQuery = useQuery({
    queryKey: ['documentFonts'],
    queryFn: () => loadFonts(files),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const paperWidth = getPaperWidthPixels(printable.paper);
  return (
    <QueryResult query={fontsQuery}>
      {(fonts) => (
        <View className="flex-1 items-center rounded-2xl bg-surface p-2">
          <View
            className="w-full flex-1 overflow-hidden rounded-lg border border-border"
            style={isRollPaper(printable.paper) && { maxWidth: paperWidth }}>
            <components.HtmlPreview
              html={renderPage(printable, fonts)}
              contentWidth={paperWidth}
              accessibilityLabel={accessibilityLabel}
            />
          </View>
        </View>
      )}
    </QueryResult>
  );
}
