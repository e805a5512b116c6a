import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { useParamState } from '../../hooks/useParamState';
import { t } from '../../utils/i18n';
import { restrictionsOf } from '../../utils/slotDisplay';
import { EmptyState, Notice, RowGroup, Text } from '../common';
import { ChoiceField } from '../inputs';
import { HeldRow } from '../lists/HeldRow';
import { memoRow } from '../lists/memoRow';
import { entriesOf, idOfEntry, keyOfEntry, timeOffText } from './entries';
import { TimedRow, DayBookRow } from './DayBookRow';

// More than fill a phone's screen. They show first, and the rest follow.
const FIRST_ROWS = 12;

const EntryRow = memoRow(function EntryRow({ entry, timezone, namesDoctor, onPress }) {
  const { slot, appointment, doctor } = entry;
  const press = () => onPress(entry);
  if (appointment) {
    return (
      <DayBookRow appointment={appointment} note={namesDoctor && doctor.fullName} onPress={press} />
    );
  }
  return (
    <TimedRow startsAt={slot.startsAt} timezone={timezone} onPress={press}>
      <Text variant="label" className="text-link">
        {[t('Free'), ...restrictionsOf(slot)].join(' · ')}
      </Text>
    </TimedRow>
  );
});

// The day book on a phone: everyone's visits, or one doctor's with their free slots.
export function DayList({ columns, timezone, onPress }) {
  const doctors = columns.map(({ doctor }) => ({ value: doctor.id, label: doctor.fullName }));
  const ids = doctors.map(({ value }) => value);
  const [doctorId, setDoctorId] = useParamState(
    'doctorId',
    ids.length === 1 ? ids : [undefined, ...ids],
  );
  const chosen = columns.find(({ doctor }) => doctor.id === doctorId);
  const entries = chosen
    ? entriesOf(chosen)
    : columns
        .flatMap(entriesOf)
        .filter(entry => entry.appointment)
        .sort((one, other) => one.period[0] - other.period[0]);
  const { rows, hold } = useHeldList(entries, { keyOf: keyOfEntry, scope: doctorId });
  const drawn = useDeferredValue(Infinity, FIRST_ROWS);

  return (
    <>
      {ids.length > 1 ? (
        <ChoiceField
          label={t('Doctor')}
          hint={chosen ? undefined : t('Choose a doctor to see their free slots too.')}
          options={[{ label: t('All') }, ...doctors]}
          value={doctorId}
          onChange={setDoctorId}
        />
      ) : null}
      {chosen && timeOffText(chosen) ? <Notice tone="caution" title={timeOffText(chosen)} /> : null}
      {rows.length > 0 ? (
        <View {...hold.props}>
          <RowGroup>
            {rows.slice(0, drawn).map(({ key, item: entry, isGone }, place) => (
              <HeldRow key={key} id={idOfEntry(entry)} {...{ place, isGone }}>
                <EntryRow {...{ entry, timezone, onPress }} namesDoctor={!chosen} />
              </HeldRow>
            ))}
          </RowGroup>
        </View>
      ) : (
        <EmptyState icon="event" message={t('No visits on this day.')} />
      )}
    </>
  );
}
