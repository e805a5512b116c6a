import { formatLocalDate } from '../../../../rules/clinic-time.js';
import { Button, IconButton, ListRow, QueryState, RowGroup, Screen } from '../../components/common';
import {
  useDevices,
  useSignOutDevice,
  useSignOutOtherDevices,
} from '../../hooks/account/useDevices';

function DeviceRow({ device }) {
  const { run, busy } = useSignOutDevice();
  const { name, current, createdAt, lastUsedAt } = device;
  const use = current ? 'This device' : `Last used ${formatLocalDate(lastUsedAt)}`;
  return (
    <ListRow
      icon="devices"
      tone={current ? 'good' : 'brand'}
      title={name}
      subtitle={`${use}\nSigned in ${formatLocalDate(createdAt)}`}
      right={
        current ? null : (
          <IconButton
            icon="logout"
            variant="danger"
            label={`Sign out ${name}`}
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
      <Button variant="danger" label="Sign out all other devices" busy={busy} onPress={run} />
    ) : null;

  return (
    <Screen title="Signed-in devices" footer={footer}>
      <QueryState query={devices}>
        {all => (
          <RowGroup footnote="If one is not yours, sign it out and change your password.">
            {all.map(device => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Screen>
  );
}
