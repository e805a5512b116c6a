import { msg } from '../../rules/text.js';
import { invalid } from '../http/refusal.js';

// A document may be older than the child, as a scan from the pregnancy is.
export function checkRecordDate({ occurredOn, kind }, child, today) {
  if (occurredOn > today) throw invalid({ occurredOn: msg('The date cannot be in the future.') });
  if (occurredOn < child.dateOfBirth && kind !== 'document') {
    throw invalid({ occurredOn: msg('This is before the child was born. Check the year.') });
  }
}
