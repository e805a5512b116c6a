import { useParamState } from '../../hooks/useParamState';
import { restrictionsOf } from '../../utils/slotDisplay';
import { EmptyState, Notice, RowGroup, Text } from '../common';
import { ChoiceField } from '../inputs';
import { entriesOf, timeOffText } from './entries';
import { TimedRow, DayBookRow } from './DayBookRow';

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

  const rowOf = entry =>
    entry.slot ? (
      <TimedRow
        key={entry.key}
        startsAt={entry.slot.startsAt}
        timezone={timezone}
        onPress={() => onPress(entry)}>
        <Text variant="label" className="text-link">
          {['Free', ...restrictionsOf(entry.slot)].join(' · ')}
        </Text>
      </TimedRow>
    ) : (
      <DayBookRow
        key={entry.key}
        appointment={entry.appointment}
        note={!chosen && entry.doctor.fullName}
        onPress={() => onPress(entry)}
      />
    );

  return (
    <>
      {ids.length > 1 ? (
        <ChoiceField
          label="Doctor"
          hint={chosen ? undefined : 'Choose a doctor to see their free slots too.'}
          options={[{ label: 'All' }, ...doctors]}
          value={doctorId}
          onChange={setDoctorId}
        />
      ) : null}
      {chosen && timeOffText(chosen) ? <Notice tone="caution" title={timeOffText(chosen)} /> : null}
      {entries.length > 0 ? (
        <RowGroup>{entries.map(rowOf)}</RowGroup>
      ) : (
        <EmptyState icon="event" message="No visits on this day." />
      )}
    </>
  );
}
