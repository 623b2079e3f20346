import { useActiveShop } from '~/entity/auth';
import { downloadBackup } from '~/entity/backup';
import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { Button, useSingleFlight } from '~/shared/ui';

import { messages } from '../../locales';

export function DownloadButton({
  fileName,
  isDisabled,
}: {
  fileName: string;
  isDisabled: boolean;
}) {
  const t = useTranslation(messages);
  const services = useServices();
  const shop = useActiveShop();
  const [shareBackup, isDownloading] = useSingleFlight(
    async () => services.share.shareFiles([await downloadBackup(services, shop, fileName)]),
    t('downloadFailed')
  );
  return (
    <Button
      label={t(isDownloading ? 'downloading' : 'download')}
      icon="download-outline"
      isDisabled={isDisabled}
      onPress={shareBackup}
    />
  );
}
