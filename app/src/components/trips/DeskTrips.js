// Who belongs together, in the desk's queues.
import { createContext, useContext, useMemo } from 'react';
import { joinsLater } from '../../../../rules/appointment-status.js';
import { tripsOf } from '../../../../rules/trips.js';
import { useTripStep } from '../../hooks/appointments/useTrip';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { namesOf } from '../../utils/tripCards';
import { ActionButton } from '../appointments/ActionButton';
import { Button, IconButton } from '../common';

const TripsContext = createContext([]);

function stepDueFor(visit) {
  if (visit.queue?.away) return 'arrive';
  return visit.status === 'booked' && !joinsLater(visit) ? 'check-in' : null;
}

// Each guardian's trips of several visits, the largest first, with only what a row needs of them.
function sharedTripsIn(queues) {
  const byGuardian = new Map();
  for (const { entries, expected } of queues) {
    for (const visit of [...entries.map(entry => entry.appointment), ...expected]) {
      for (const { id } of visit.guardians)
        byGuardian.set(id, [...(byGuardian.get(id) ?? []), visit]);
    }
  }
  return [...byGuardian.values()]
    .flatMap(tripsOf)
    .filter(trip => trip.length > 1)
    .sort((one, other) => other.length - one.length)
    .map(trip =>
      trip.map(visit => ({ id: visit.id, child: visit.child, step: stepDueFor(visit) })),
    );
}

export function DeskTrips({ queues, children }) {
  // Most changes of a queue change no trip, and must not draw every row again.
  const json = JSON.stringify(sharedTripsIn(queues));
  return <TripsContext value={useMemo(() => JSON.parse(json), [json])}>{children}</TripsContext>;
}

const useDeskTrip = ({ id }) =>
  useContext(TripsContext).find(trip => trip.some(visit => visit.id === id)) ?? [];

// "With Leo Rivera", or null for a child who comes alone.
export function useSiblingsText(appointment) {
  const names = namesOf(
    useDeskTrip(appointment).filter(({ child }) => child.id !== appointment.childId),
  );
  return names.length > 0 ? t('With {{names, list}}', { names }) : null;
}

// The visits of this one's trip that are due for a step together with it, if there are several.
export function useDueTogether(appointment, action) {
  const visits = useDeskTrip(appointment).filter(({ step }) => step === action);
  return visits.length > 1 && visits.some(({ id }) => id === appointment.id) ? visits : null;
}

function TogetherButton({ visits, action, iconOnly }) {
  const names = namesOf(visits);
  const [label, done] =
    action === 'check-in'
      ? [t('Check in: {{names, list}}', { names }), t('Checked in: {{names, list}}.', { names })]
      : [t('Arrived: {{names, list}}', { names }), t('Here now: {{names, list}}.', { names })];
  const { run, busy } = useTripStep(visits, action, () => toast(done));
  const props = { icon: 'group-add', label, onPress: () => run() };
  if (iconOnly) return <IconButton {...props} color={busy ? 'quiet' : 'link'} aria-busy={busy} />;
  return <Button {...props} pill variant="secondary" busy={busy} />;
}

// A row's button for a step. Check in and Arrived are for the whole trip.
export function RowStepButton({ appointment, action, iconOnly }) {
  const visits = useDueTogether(appointment, action);
  if (visits) return <TogetherButton {...{ visits, action, iconOnly }} />;
  return <ActionButton {...{ appointment, action, iconOnly }} inList />;
}
