import { QueryState } from '../common';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { HeldList } from '../lists/HeldList';

// A short paged list of appointments that is not virtualized, so it can sit inside a scrolling
// screen. `holdsStill` is for a list that several people work through.
export function AppointmentList({ query, empty, holdsStill, renderAppointment }) {
  return (
    <QueryState query={query} empty={empty}>
      {appointments => (
        <>
          {holdsStill ? (
            <HeldList items={appointments}>{renderAppointment}</HeldList>
          ) : (
            appointments.map(renderAppointment)
          )}
          <ShowMoreButton query={query} />
        </>
      )}
    </QueryState>
  );
}
