import { View } from 'react-native';
import { useOutbox } from '../../hooks/messages/useUnsent';
import { Button, confirm, IconButton, Text } from '../common';
import { LocalImage } from '../files/LocalImage';
import { Bubble, PICTURE } from './Bubble';

const SENDING = { label: 'sending', icon: 'schedule' };
const NOT_SENT = { label: 'not sent', icon: 'error' };

export function UnsentMessage({ entry: { clientId, body, image, state, isLate, refusal } }) {
  const outbox = useOutbox();
  const isStuck = state !== 'sending';

  async function discard() {
    const sure = await confirm({
      title: 'Discard this message?',
      message: 'It will be removed from this device and not tried again.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      danger: true,
    });
    if (sure) await outbox.discard(clientId);
  }

  return (
    <View role="article" aria-label="Unsent message" className="pt-1">
      <View className="flex-row items-center justify-end">
        {isLate ? (
          <IconButton
            icon="delete-outline"
            label="Discard message"
            color="quiet"
            onPress={discard}
          />
        ) : null}
        <Bubble
          variant={isStuck ? 'stuck' : 'waiting'}
          picture={image && <LocalImage file={image} label="Your photo" className={PICTURE} />}
          body={body}
          mark={isStuck ? NOT_SENT : SENDING}
        />
      </View>
      {refusal ? (
        <Text role="alert" className="max-w-[85%] self-end pt-1 text-right text-sm text-bad">
          {refusal}
        </Text>
      ) : null}
      {isStuck ? (
        <Button
          variant="link"
          icon="refresh"
          label="failed – tap to retry"
          onPress={() => outbox.retry(clientId)}
          className="self-end"
        />
      ) : null}
    </View>
  );
}
