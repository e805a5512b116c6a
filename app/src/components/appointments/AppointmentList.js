import { t } from '../../utils/i18n';
import { Button, QueryState } from '../common';

// A short paged list of appointments that is not virtualized, so it can sit inside a scrolling
// screen.
export function AppointmentList({ query, empty, renderAppointment }) {
  return (
    <QueryState query={query} empty={empty}>
      {appointments => (
        <>
          {appointments.map(renderAppointment)}
          {query.hasNextPage ? (
            <Button
              variant="link"
              label={t('Show more')}
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          ) : null}
        </>
      )}
    </QueryState>
  );
}
