import { useNavigation } from '@react-navigation/native';
import { t } from '../../utils/i18n';
import { ListRow, RowGroup } from '../common';

// `drafts` come from useNoteDrafts. This is also the way to a note whose patient has left the list.
export function UnsavedNotes({ drafts }) {
  const navigation = useNavigation();
  if (drafts.length === 0) return null;
  return (
    <RowGroup>
      {drafts.map(({ childId, childName, title }) => (
        <ListRow
          key={childId}
          icon="edit-note"
          tone="caution"
          title={
            childName ? t('Unsaved note about {{child}}', { child: childName }) : t('Unsaved note')
          }
          subtitle={`${title}\n${t('It is only on this device.')}`}
          onPress={() => navigation.navigate('NoteEditor', { childId })}
        />
      ))}
    </RowGroup>
  );
}
