import { MAX_PAGES } from '../../../../rules/schemas/records.js';
import { t } from '../../utils/i18n';
import { Card } from '../common';
import { FilesField } from '../files/FilesField';
import { FileStrip } from '../files/FileStrip';
import { ChosenFile } from './ChosenFile';

// The files of an upload. A single one is shown large, and several as thumbnails.
export function ChosenPages({ files, disabled, onChange }) {
  const large = files.length === 1 ? files : [];
  const small = { files: files.slice(large.length), title: t('Pages') };
  const thumbnails = disabled ? (
    <FileStrip {...small} />
  ) : (
    <FilesField
      {...small}
      max={MAX_PAGES - large.length}
      addLabel={t('Add pages')}
      onChange={chosen => onChange([...large, ...chosen])}
    />
  );
  if (large.length === 0)
    return (
      <Card title={t('Pages')} className="gap-0">
        {thumbnails}
      </Card>
    );
  return (
    <>
      <ChosenFile
        file={files[0]}
        action={t('Change')}
        disabled={disabled}
        onAction={() => onChange([])}
      />
      {thumbnails}
    </>
  );
}
