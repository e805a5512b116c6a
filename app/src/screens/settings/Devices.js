import { Button, IconButton, ListRow, QueryState, RowGroup, Screen } from '../../components/common';
import {
  useDevices,
  useSignOutDevice,
  useSignOutOtherDevices,
} from '../../hooks/account/useDevices';
import { formatLocalDate, formatOwnTime } from '../../utils/dates';
import { t } from '../../utils/i18n';

const dayAndTime = instant => ({ day: formatLocalDate(instant), time: formatOwnTime(instant) });

// Two phones of one make have one name. Each shows the same tag beside "This device".
const tagOf = ({ id }) => id.slice(0, 4).toUpperCase();

function DeviceRow({ device }) {
  const { run, busy } = useSignOutDevice();
  const { name, current, createdAt, lastUsedAt } = device;
  const use = current
    ? t('This device')
    : t('Last used around {{day}} at {{time}}', dayAndTime(lastUsedAt));
  const title = `${name} · ${tagOf(device)}`;
  return (
    <ListRow
      icon="devices"
      tone={current ? 'good' : 'brand'}
      title={title}
      subtitle={[use, t('Signed in {{day}} at {{time}}', dayAndTime(createdAt))].join('\n')}
      right={
        current ? null : (
          <IconButton
            icon="logout"
            variant="danger"
            label={t('Sign out {{device}}', { device: title })}
            disabled={busy}
            onPress={() => run(device)}
          />
        )
      }
    />
  );
}

export default function Devices() {
  const devices = useDevices();
  const { run, busy } = useSignOutOtherDevices();
  const footer =
    devices.data?.length > 1 ? (
      <Button variant="danger" label={t('Sign out all other devices')} busy={busy} onPress={run} />
    ) : null;

  return (
    <Screen title={t('Signed-in devices')} footer={footer}>
      <QueryState query={devices}>
        {all => (
          <RowGroup
            footnote={t(
              "To find a device's tag, open this list on it. If one is not yours, sign it out and change your password.",
            )}>
            {all.map(device => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Screen>
  );
}
