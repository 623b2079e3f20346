import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, Card, IconButton, IconTile, Notice, Text, type IconName } from '~/shared/ui';

import { messages } from '../../locales';
import { ImagePreview } from '../ImagePreview';
import { useImageActions, type ImageKind } from '../useImageActions';

interface ImageCardProps {
  kind: ImageKind;
  icon: IconName;
  isOnline: boolean;
}

export function ImageCard({ kind, icon, isOnline }: ImageCardProps) {
  const t = useTranslation(messages);
  const fileId = useShopStore().shop[`${kind}FileId`];
  const { errorMessage, chooseImage, removeImage } = useImageActions(kind);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text role="heading" variant="subheading">
            {t(kind)}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`${kind}Hint`)}
          </Text>
        </View>
      </View>
      {fileId ? <ImagePreview fileId={fileId} accessibilityLabel={t(kind)} /> : null}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <View className="flex-row items-center gap-2 pb-1">
        <Button
          variant={fileId ? 'secondary' : 'primary'}
          icon="image-outline"
          label={t(fileId ? `${kind}Change` : `${kind}Add`)}
          isDisabled={!isOnline}
          className="flex-1"
          onPress={chooseImage}
        />
        {fileId ? (
          <IconButton
            icon="trash-outline"
            color="danger"
            accessibilityLabel={t(`${kind}Remove`)}
            onPress={removeImage}
          />
        ) : null}
      </View>
    </Card>
  );
}
