import { useFamilyZip } from '../../hooks/account/useFamilyZip';
import { t } from '../../utils/i18n';
import { Button } from '../common';

export function DownloadButton({ variant }) {
  const { download, busy } = useFamilyZip();
  return (
    <Button
      variant={variant}
      icon="download"
      label={t('Download my data')}
      busy={busy}
      onPress={download}
    />
  );
}
