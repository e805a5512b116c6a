import { t } from '../../utils/i18n';
import { Card } from '../common';
import { UnsentMessage } from './UnsentMessage';

// Failed messages whose thread is not in the list, as after its child was deleted.
export function OrphanedMessages({ entries }) {
  return (
    <Card title={t('Could not be sent')}>
      {entries.map(entry => (
        <UnsentMessage key={entry.clientId} entry={entry} />
      ))}
    </Card>
  );
}
