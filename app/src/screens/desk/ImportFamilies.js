import { formatBytes, MAX_FILE_BYTES } from '../../../../rules/files.js';
import { MAX_IMPORT_ROWS } from '../../../../rules/imports.js';
import { Button, Card, ErrorNotice, Screen, Text } from '../../components/common';
import { ImportReview } from '../../components/imports/ImportReview';
import { InviteAll } from '../../components/imports/InviteAll';
import { useSpreadsheet } from '../../hooks/imports/useImport';

const LIMITS = `CSV or xlsx, up to ${formatBytes(MAX_FILE_BYTES)} and ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows.`;

export default function ImportFamilies() {
  const { spreadsheet, choose, busy, error } = useSpreadsheet();
  const chooser = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant={spreadsheet ? 'secondary' : 'main'}
        icon="upload-file"
        label={spreadsheet ? 'Choose another file' : 'Choose a file'}
        busy={busy}
        onPress={choose}
      />
    </>
  );
  if (spreadsheet) return <ImportReview key={spreadsheet.file.uri} {...{ spreadsheet, chooser }} />;

  return (
    <Screen title="Import families" footer={chooser}>
      <Card title="A spreadsheet with one row for each child">
        <Text>
          It needs the guardian's name and the child's name, date of birth and sex. It may have an
          e-mail address, a phone number and allergies.
        </Text>
        <Text>
          You see a preview before anything is saved. Nobody gets access or mail until you invite
          them.
        </Text>
        <Text variant="quiet">{LIMITS}</Text>
      </Card>
      <InviteAll />
    </Screen>
  );
}
