import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { closeAfter } from '../support/databases.js';

export const PUBLIC_ADDRESS = '198.51.100.1';

const shell = (script, prefix = []) => {
  const [command, ...args] = [...prefix, 'sh', '-ec', script];
  execFileSync(command, args, { env: { PATH: `${process.env.PATH}:/usr/sbin:/sbin` } });
};

// Makes this process's own network namespace the internet: it has one public address, and carries
// nothing from one private network to another.
export function becomeInternet() {
  const isEmpty = Object.keys(os.networkInterfaces()).length === 0;
  assert.ok(isEmpty, 'This needs a network namespace of its own. Run `npm test relay`.');
  shell(`
    ip link set lo up
    ip address add ${PUBLIC_ADDRESS}/32 dev lo
    nft add table inet test
    nft add chain inet test between '{ type filter hook forward priority 0; policy drop; }'
    nft add chain inet test in '{ type filter hook input priority 0; }'
    nft add chain inet test out '{ type filter hook output priority 0; }'`);
}

// A private network, 10.NUMBER.0.0, in another namespace. `enter` goes before a command to run there.
export async function addNetwork(t, number) {
  const holder = spawn('unshare', ['--net', 'sh', '-c', 'echo && cat']);
  closeAfter(t, () => holder.stdin.end());
  await once(holder.stdout, 'data');
  const enter = ['nsenter', `--net=/proc/${holder.pid}/ns/net`];
  const [link, gateway, device] = [`link${number}`, `10.${number}.0.1`, `10.${number}.0.2`];
  shell(`
    ip link add name ${link} type veth peer name eth0 netns ${holder.pid}
    ip address add ${gateway}/24 dev ${link}
    ip link set dev ${link} up`);
  shell(
    `ip link set lo up
    ip address add ${device}/24 dev eth0
    ip link set dev eth0 up
    ip route add default via ${gateway}`,
    enter,
  );
  return {
    enter,
    // Drops, without a word, what goes to and from a port of the internet by these protocols.
    block: (port, protocols) =>
      shell(`
        nft add rule inet test in iifname ${link} meta l4proto '{ ${protocols} }' th dport ${port} drop
        nft add rule inet test out oifname ${link} meta l4proto '{ ${protocols} }' th sport ${port} drop`),
    unblock: () => shell('nft flush chain inet test in; nft flush chain inet test out'),
  };
}
