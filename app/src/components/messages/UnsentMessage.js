import { View } from 'react-native';
import { PDF } from '../../../../rules/files.js';
import { useOutbox } from '../../hooks/messages/useUnsent';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, confirm, IconButton, Text } from '../common';
import { LocalImage } from '../files/LocalImage';
import { Bubble, PICTURE } from './Bubble';
import { PdfTile } from './PdfTile';

const SENDING = { label: 'sending', icon: 'schedule' };
const NOT_SENT = { label: 'not sent', icon: 'error' };

const NEVER_SENT = {
  title: 'Discard this message?',
  message: 'It has not been delivered. It will be removed from this device and not tried again.',
};
const IN_DOUBT = {
  title: 'This message may have arrived',
  message:
    'Discarding it stops further tries, but cannot take it back. If it did arrive, it will show here as sent.',
};
const SENT_MEANWHILE = 'The message went out before you discarded it, and cannot be taken back.';

const UnsentFile = ({ file }) =>
  file.mime === PDF ? (
    <PdfTile name={file.name} />
  ) : (
    <LocalImage file={file} label={t('Your photo')} className={PICTURE} />
  );

export function UnsentMessage({ entry }) {
  const { clientId, body, file, state, isLate, isInDoubt, refusal } = entry;
  const outbox = useOutbox();
  const isStuck = state !== 'sending';

  async function discard() {
    const sure = await confirm({
      ...(isInDoubt ? IN_DOUBT : NEVER_SENT),
      confirmLabel: t('Discard'),
      cancelLabel: t('Keep'),
      danger: true,
    });
    if (!sure) return;
    const isGone = await outbox.discard(clientId);
    if (!isGone && !isInDoubt) toast(SENT_MEANWHILE, { tone: 'caution' });
  }

  return (
    <View role="article" aria-label={t('Unsent message')} className="pt-1">
      <View className="flex-row items-center justify-end">
        {isLate ? (
          <IconButton
            icon="delete-outline"
            label={t('Discard message')}
            color="quiet"
            onPress={discard}
          />
        ) : null}
        <Bubble
          variant={isStuck ? 'stuck' : 'waiting'}
          attachment={file && <UnsentFile file={file} />}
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
