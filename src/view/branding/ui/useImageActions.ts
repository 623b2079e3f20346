import { useState } from 'react';

import { useActiveShop } from '~/entity/auth';
import { uploadImage } from '~/entity/branding';
import { updateShop } from '~/entity/shop';
import { ApiError, type ApiErrorCode } from '~/shared/api';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { requestConfirmation, useToast } from '~/shared/ui';

import { messages } from '../locales';

export type ImageKind = 'logo' | 'signature';
type ErrorKey = 'tooLarge' | 'invalidImage' | 'limitReached' | 'uploadFailed';

const MIME_TYPES = ['image/png', 'image/jpeg'];
/** The server's limit. Checking it first saves a long upload. */
const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
const ERROR_KEYS: Partial<Record<ApiErrorCode, ErrorKey>> = {
  payload_too_large: 'tooLarge',
  invalid_image: 'invalidImage',
  file_limit_reached: 'limitReached',
};

export function useImageActions(kind: ImageKind) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const { files } = useServices();
  const { store, client } = useActiveShop();
  const { showSuccess } = useToast();
  const [errorKey, setErrorKey] = useState<ErrorKey | null>(null);

  async function saveFileId(fileId: string | null) {
    await updateShop(store, { [`${kind}FileId`]: fileId });
    showSuccess(translateCommon('saved'));
  }

  async function chooseImage() {
    setErrorKey(null);
    const file = await files.pickFile(MIME_TYPES);
    if (!file) return;
    if (file.sizeBytes > MAX_IMAGE_BYTES) return setErrorKey('tooLarge');
    try {
      await saveFileId(await uploadImage(files, client, file));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setErrorKey(ERROR_KEYS[error.code] ?? 'uploadFailed');
    }
  }

  async function removeImage() {
    setErrorKey(null);
    const isConfirmed = await requestConfirmation({
      title: t(`${kind}Remove`),
      message: t('removeMessage'),
      confirmLabel: translateCommon('remove'),
      isDestructive: true,
    });
    if (isConfirmed) await saveFileId(null);
  }

  return { errorMessage: errorKey && t(errorKey), chooseImage, removeImage };
}
