import { formatBytes, MAX_FILE_BYTES } from '../../../../rules/files.js';
import { MAX_IMPORT_ROWS } from '../../../../rules/imports.js';
import { Button, Card, ErrorNotice, Screen, Text } from '../../components/common';
import { ImportReview } from '../../components/imports/ImportReview';
import { InviteAll } from '../../components/imports/InviteAll';
import { useSpreadsheet } from '../../hooks/imports/useImport';
import { t } from '../../utils/i18n';

export default function ImportFamilies() {
  const { spreadsheet, choose, busy, error } = useSpreadsheet();
  const chooser = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant={spreadsheet ? 'secondary' : 'main'}
        icon="upload-file"
        label={spreadsheet ? t('Choose another file') : t('Choose a file')}
        busy={busy}
        onPress={choose}
      />
    </>
  );
  if (spreadsheet) return <ImportReview key={spreadsheet.file.uri} {...{ spreadsheet, chooser }} />;

  return (
    <Screen title={t('Import families')} footer={chooser}>
      <Card title={t('A spreadsheet with one row for each child')}>
        <Text>
          {t(
            "It needs each child's name and date of birth. It may also have the sex, chart number, allergies, and two parents with their email and phones.",
          )}
        </Text>
        <Text>
          {t(
            'You see a preview before anything is saved. Nobody gets access or email until you invite them.',
          )}
        </Text>
        <Text variant="quiet">
          {t('CSV or xlsx, up to {{size}} and {{rows, number}} rows.', {
            size: formatBytes(MAX_FILE_BYTES),
            rows: MAX_IMPORT_ROWS,
          })}
        </Text>
      </Card>
      <InviteAll />
    </Screen>
  );
}
