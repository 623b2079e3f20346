import { Image, View } from 'react-native';

import { useImageDownload } from '~/entity/branding';
import { readImage } from '~/entity/document';
import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopQuery } from '~/shared/storage';
import { Notice } from '~/shared/ui';

import { messages } from '../../locales';

interface ImagePreviewProps {
  fileId: string;
  accessibilityLabel: string;
}

export function ImagePreview({ fileId, accessibilityLabel }: ImagePreviewProps) {
  const t = useTranslation(messages);
  const { files } = useServices();
  const isDownloadFinished = useImageDownload();
  const { data: uri, isPending } = useShopQuery(['image', fileId, isDownloadFinished], () =>
    readImage(files, fileId)
  );
  if (!uri && !isPending)
    return <Notice icon="cloud-download-outline" message={t('notDownloaded')} />;
  // `on-summary` is white in both schemes, like the paper.
  return (
    <View className="h-28 rounded-xl bg-on-summary p-3">
      {uri ? (
        <Image
          accessible
          accessibilityLabel={accessibilityLabel}
          source={{ uri }}
          resizeMode="contain"
          className="flex-1"
        />
      ) : null}
    </View>
  );
}
