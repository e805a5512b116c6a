import { useFamilyZip } from '../../hooks/account/useFamilyZip';
import { Button } from '../common';

export function DownloadButton({ variant }) {
  const { download, busy } = useFamilyZip();
  return (
    <Button
      variant={variant}
      icon="download"
      label="Download my data"
      busy={busy}
      onPress={download}
    />
  );
}
