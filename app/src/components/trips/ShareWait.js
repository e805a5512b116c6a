import { useState } from 'react';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import {
  useAddFollowLink,
  useEndFollowLinks,
  useHandOut,
} from '../../hooks/appointments/useFollowLink';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, ListRow, Sheet, Text } from '../common';
import { QrCode } from '../common/QrCode';
import { useWhoIsComing, WhoIsComing } from './WhoIsComing';

function HandOutButtons({ link, clinic }) {
  const isDesk = useSession().user.role === 'staff';
  const { method, share, print } = useHandOut(link, clinic);
  return (
    <>
      {isDesk ? <Button label={t('Print the code')} icon="print" onPress={print} /> : null}
      {method ? (
        <Button
          label={method === 'share' ? t('Share the link') : t('Copy the link')}
          icon={method === 'share' ? 'share' : 'content-copy'}
          variant={isDesk ? 'secondary' : 'main'}
          onPress={share}
        />
      ) : null}
    </>
  );
}

function ShareWaitSheet({ visits, onClose }) {
  const coming = useWhoIsComing(visits);
  const add = useAddFollowLink();
  const end = useEndFollowLinks(() => {
    toast(t('The links no longer work.'));
    onClose();
  });
  const url = add.result?.url;
  return (
    <Sheet
      title={t('Share the wait')}
      onClose={onClose}
      footer={
        <>
          {url ? (
            <HandOutButtons link={add.result} clinic={visits[0].clinic} />
          ) : (
            <Button
              label={t('Make a link')}
              icon="link"
              busy={add.busy}
              disabled={coming.chosen.length === 0}
              onPress={() => add.run(coming.chosen)}
            />
          )}
          <Button
            variant="link"
            label={t('Stop sharing')}
            busy={end.busy}
            onPress={() => end.run(coming.visits)}
          />
        </>
      }>
      {url ? (
        <View className="items-center gap-2">
          <QrCode text={url} label={t('The link as a QR code')} />
          <Text variant="caption" selectable className="max-w-full text-center">
            {url}
          </Text>
        </View>
      ) : (
        <>
          <Text>
            {t(
              'Anyone with the link can see the wait and check in, with no account. It shows no names, and ends with the day of the visit.',
            )}
          </Text>
          <WhoIsComing {...coming} />
        </>
      )}
    </Sheet>
  );
}

export function ShareWaitRow({ visits }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow icon="qr-code" title={t('Share the wait')} onPress={() => setOpen(true)} />
      {isOpen ? <ShareWaitSheet visits={visits} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
