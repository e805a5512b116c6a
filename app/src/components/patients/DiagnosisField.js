import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useDiagnoses } from '../../hooks/records/useRecords';
import { t } from '../../utils/i18n';
import { formatDiagnosis } from '../../utils/recordDisplay';
import { IconButton, ListRow, QueryState, RowGroup, Text } from '../common';
import { Field, SearchField } from '../inputs';

const SHOWN = 8;
const ABOVE_FIELD = 8;

function Matches({ query, onChoose }) {
  const none = (
    <Text variant="quiet">{t('No diagnosis matches. Try other words, or a code.')}</Text>
  );
  if (query.isPaused) return <Text variant="quiet">{t('The search needs a connection.')}</Text>;
  return (
    <QueryState query={query} empty={none}>
      {matches => (
        <RowGroup footnote={matches.length > SHOWN && t('Add a word to narrow the list.')}>
          {matches.slice(0, SHOWN).map(({ code, title }) => (
            <ListRow
              key={code}
              title={code}
              subtitle={title}
              right={null}
              onPress={() => onChoose(code, title)}
            />
          ))}
        </RowGroup>
      )}
    </QueryState>
  );
}

export function DiagnosisField({ form: { control, setValue, formState }, scrollRef }) {
  const [diagnosisCode, diagnosisTitle] = useWatch({
    control,
    name: ['diagnosisCode', 'diagnosisTitle'],
  });
  const { field: search, fieldState } = useController({ control, name: 'diagnosisSearch' });
  const { value: typed, onChange: setTyped } = search;
  const query = useDiagnoses(typed);

  function choose(code, title) {
    setValue('diagnosisCode', code, { shouldValidate: true });
    setValue('diagnosisTitle', title);
    setTyped('');
  }

  // The field grows as matches arrive. Moving it to the top brings them out from behind the footer.
  function showMatches({ nativeEvent: { layout } }) {
    if (typed.trim()) scrollRef?.current?.scrollTo({ y: layout.y - ABOVE_FIELD, animated: false });
  }

  return (
    <View className="gap-1.5" onLayout={showMatches}>
      <Field
        label={t('Diagnosis')}
        error={(fieldState.error ?? formState.errors.diagnosisCode)?.message}>
        {diagnosisCode ? (
          <View className="flex-row items-center gap-2 rounded-lg bg-brand-tint py-1 pl-3.5 pr-1">
            <Text variant="label" className="flex-1 text-link">
              {formatDiagnosis({ diagnosisCode, diagnosisTitle })}
            </Text>
            <IconButton
              icon="close"
              label={t('Remove diagnosis')}
              color="link"
              onPress={() => choose('', '')}
            />
          </View>
        ) : (
          <SearchField
            ref={search.ref}
            label={t('Search diagnoses')}
            placeholder={t('Name or ICD-10 code')}
            value={typed}
            onChange={setTyped}
          />
        )}
      </Field>
      {typed.trim() ? <Matches query={query} onChoose={choose} /> : null}
    </View>
  );
}
