import { useState } from 'react';
import { STATUS_LOOKS } from '../../utils/visitLooks';
import { Button, Card, Text } from '../common';
import { VisitRow } from './VisitRow';

// Folded, so that it never pushes today's queues off the screen.
export function Unfinished({ visits }) {
  const [isOpen, setOpen] = useState(false);
  if (visits.length === 0) return null;

  const toggle = (
    <Button
      variant="link"
      label={isOpen ? 'Hide' : 'Review'}
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
    />
  );
  return (
    <Card
      title={`Unfinished from earlier days · ${visits.length}`}
      action={toggle}
      className="gap-0 py-2">
      {isOpen ? (
        <>
          <Text variant="quiet" className="pb-2">
            These visits were never closed. Say what became of each.
          </Text>
          {visits.map(visit => (
            <VisitRow
              key={visit.id}
              visit={visit}
              note={`${visit.doctor.fullName} · ${STATUS_LOOKS[visit.status].label}`}
              steps={['complete', 'no-show', 'cancel']}
            />
          ))}
        </>
      ) : null}
    </Card>
  );
}
