import { useState } from 'react';
import { View } from 'react-native';
import { threadKey } from '../../../../rules/messages.js';
import { useCachedHistory } from '../../hooks/messages/useHistory';
import { useDestinations, usePassOn } from '../../hooks/messages/usePassOn';
import { now } from '../../utils/clock';
import { formatWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { lastDayOfLeave, zoneOf } from '../../utils/threadLabels';
import { fileOf, groupsOf } from '../../utils/timeline';
import { toast } from '../../utils/toast';
import { Button, ErrorNotice, Icon, Notice, QueryState, Sheet, Text, Touchable } from '../common';
import { Thumbnail } from '../files/Thumbnail';
import { ChoiceField } from '../inputs';

function MessageChoice({ group, timezone, isChosen, onPress }) {
  const { body, senderName, sentAt, attachmentKey } = group[0];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      onPress={onPress}
      className={`flex-row gap-3 rounded-lg p-3 ${isChosen ? 'bg-brand-tint' : 'bg-inset'}`}>
      <Icon name={isChosen ? 'check-box' : 'check-box-outline-blank'} size={24} color="link" />
      <View className="flex-1 gap-1">
        {body ? <Text>{body}</Text> : null}
        {attachmentKey ? (
          <View className="flex-row flex-wrap gap-1">
            {group.map(message => (
              <Thumbnail
                key={message.id}
                file={fileOf(message)}
                label={t('Photo')}
                className="h-14 w-14 rounded-lg"
              />
            ))}
          </View>
        ) : null}
        <Text variant="caption">{`${senderName} · ${formatWhen(sentAt, timezone, now())}`}</Text>
      </View>
    </Touchable>
  );
}

function awayNote({ away }) {
  const date = lastDayOfLeave(away);
  return away.cover
    ? t('Away through {{date}}. {{doctor}} is covering.', { date, doctor: away.cover.fullName })
    : t('Away through {{date}}. Nobody is covering.', { date });
}

function PassOnSheet({ conversation, groups, title, onClose }) {
  const destinations = useDestinations(conversation.id);
  const [destinationKey, setDestinationKey] = useState(null);
  const [chosenIds, setChosenIds] = useState([]);
  const passing = usePassOn(conversation.id, () => {
    onClose();
    toast(t('Passed on. The family can see where it went.'));
  });

  const known = destinations.data ?? [];
  const destination =
    known.length === 1 ? known[0] : known.find(one => threadKey(one) === destinationKey);
  const isChosen = ([{ id }]) => chosenIds.includes(id);
  const toggle = ([{ id }]) =>
    setChosenIds(ids => (ids.includes(id) ? ids.filter(one => one !== id) : [...ids, id]));
  const chosen = groups.filter(isChosen).flat();
  const noDoctor = <Notice message={t('This child has no doctor yet. Book a visit first.')} />;

  const footer = (
    <>
      <ErrorNotice error={passing.error} />
      <Button
        label={t('Pass on')}
        disabled={!destination || chosen.length === 0}
        busy={passing.busy}
        onPress={() =>
          passing.run({
            doctorId: destination.doctorId,
            clinicId: destination.clinicId,
            seqs: chosen.map(({ seq }) => seq),
            messageIds: chosen.map(({ id }) => id),
          })
        }
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <QueryState query={destinations} empty={noDoctor}>
        {all => (
          <>
            <ChoiceField
              label={t('Who should answer?')}
              options={all.map(one => ({
                value: threadKey(one),
                label: one.doctor?.fullName ?? one.clinic.name,
              }))}
              value={destination && threadKey(destination)}
              onChange={setDestinationKey}
            />
            {destination?.away ? <Notice tone="caution" message={awayNote(destination)} /> : null}
            <View role="group" aria-label={t('Which messages should they get?')} className="gap-2">
              <Text variant="label">{t('Which messages should they get?')}</Text>
              {groups.map(group => (
                <MessageChoice
                  key={group[0].id}
                  group={group}
                  timezone={zoneOf(conversation)}
                  isChosen={isChosen(group)}
                  onPress={() => toggle(group)}
                />
              ))}
            </View>
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

// Passes some of the family's messages from the desk to a doctor, or from a doctor to the desk.
export function PassOn({ conversation }) {
  const [isOpen, setIsOpen] = useState(false);
  const messages = useCachedHistory(conversation.id)?.newestFirst ?? [];
  const groups = groupsOf(messages).filter(([first]) => first.fromFamily && !first.passedTo);
  const title = conversation.doctorId ? t('Pass to desk') : t('Pass to a doctor');
  return (
    <>
      {groups.length > 0 ? (
        <Button
          pill
          variant="secondary"
          icon="shortcut"
          label={title}
          onPress={() => setIsOpen(true)}
        />
      ) : null}
      {isOpen ? (
        <PassOnSheet {...{ conversation, groups, title }} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}
