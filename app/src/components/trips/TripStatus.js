import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStaleness } from '../../hooks/queue/useStaleness';
import { useNow } from '../../hooks/useNow';
import { t } from '../../utils/i18n';
import { namesOf } from '../../utils/tripCards';
import { QueueCard } from '../queue/QueueCard';
import { TripSheet } from './TripSheet';

// A signed-in family's QueueCard. `query` loaded the visits, and tells how old they are.
export function TripStatus({ visits, only, query }) {
  const staleness = useStaleness(query);
  const [isChangingTravel, setChangingTravel] = useState(false);
  return (
    <>
      <QueueCard
        visits={visits}
        only={only}
        now={useNow()}
        label={t('Place in line for {{names, list}}', { names: namesOf(only ? [only] : visits) })}
        staleness={staleness}
        silent={!useIsFocused()}
        onChangeTravel={() => setChangingTravel(true)}
      />
      {isChangingTravel ? (
        <TripSheet
          visits={visits}
          action="wait-elsewhere"
          onClose={() => setChangingTravel(false)}
        />
      ) : null}
    </>
  );
}
