import { Button, QueryState } from '../common';

// A short paged list of visits, for use among other things in a scrolling screen.
export function VisitList({ query, empty, renderVisit }) {
  return (
    <QueryState query={query} empty={empty}>
      {visits => (
        <>
          {visits.map(renderVisit)}
          {query.hasNextPage ? (
            <Button
              variant="link"
              label="Show more"
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          ) : null}
        </>
      )}
    </QueryState>
  );
}
