import { MAX_BOOKED_TOGETHER } from '../../../../rules/booking.js';
import { formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { ChildAvatar } from '../children/ChildAvatar';
import { Button, Text } from '../common';
import { ChoiceCard, ChoiceList } from './ChoiceCard';

// One tap chooses a child and moves on. For siblings, the cards turn into checkboxes.
export function ChildPicker({ steps, onAnswer }) {
  const { options, chosen, picksSeveral, tickChildren } = steps;
  const ids = chosen.children.map(({ id }) => id);
  const isFull = picksSeveral && ids.length >= MAX_BOOKED_TOGETHER;

  function choose({ id }) {
    if (!picksSeveral) return onAnswer({ childIds: [id] });
    tickChildren(ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]);
  }

  return (
    <>
      <ChoiceList label={t('Child')} multiple={picksSeveral}>
        {options.children.map(child => (
          <ChoiceCard
            key={child.id}
            multiple={picksSeveral}
            left={<ChildAvatar child={child} />}
            title={child.fullName}
            subtitle={t('Born {{date}}', { date: formatDate(child.dateOfBirth) })}
            selected={ids.includes(child.id)}
            disabled={isFull && !ids.includes(child.id)}
            onPress={() => choose(child)}
          />
        ))}
      </ChoiceList>
      {picksSeveral ? (
        <Text variant="quiet" className="px-1">
          {t('Choose up to {{most}}. One doctor sees them one after the other.', {
            most: MAX_BOOKED_TOGETHER,
          })}
        </Text>
      ) : (
        <Button
          variant="secondary"
          icon="group-add"
          label={t('Book for more than one child')}
          onPress={() => tickChildren(ids)}
        />
      )}
    </>
  );
}
