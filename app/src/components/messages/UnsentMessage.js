import { View } from 'react-native';
import { PDF } from '../../../../rules/files.js';
import { useOutbox } from '../../hooks/messages/useUnsent';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, confirm, IconButton, Text } from '../common';
import { LocalImage } from '../files/LocalImage';
import { Bubble, PICTURE } from './Bubble';
import { PdfTile } from './PdfTile';

const discardQuestion = isInDoubt =>
  isInDoubt
    ? {
        title: t('This message may have arrived'),
        message: t(
          'If you discard it, we will stop trying to send it. If it did arrive, it will show here as sent.',
        ),
      }
    : {
        title: t('Discard this message?'),
        message: t(
          'It has not been delivered. It will be removed from this device and not tried again.',
        ),
      };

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
      ...discardQuestion(isInDoubt),
      confirmLabel: t('Discard'),
      cancelLabel: t('Keep'),
      danger: true,
    });
    if (!sure) return;
    const isGone = await outbox.discard(clientId);
    if (!isGone && !isInDoubt)
      toast(t('The message went out before you discarded it, and cannot be taken back.'), {
        tone: 'caution',
      });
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
          mark={
            isStuck
              ? { label: t('not sent'), icon: 'error' }
              : { label: t('sending'), icon: 'schedule' }
          }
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
          label={t('failed – tap to retry')}
          onPress={() => outbox.retry(clientId)}
          className="self-end"
        />
      ) : null}
    </View>
  );
}
