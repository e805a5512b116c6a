import { newId } from '../../utils/newId';
import { socket } from '../socket';

const TOKEN_KEY = 'pushToken';

// The Notifier that needs no push service: notices come over the socket, and the token is the
// device's own. `systemNotifications` shows those that arrive while the app is out of view.
export const createLocalNotifier = store => ({
  async register() {
    const token = (await store.getItem(TOKEN_KEY)) ?? `local:${newId()}`;
    await store.setItem(TOKEN_KEY, token);
    return token;
  },
  onReceive: handler => socket.on('notice.new', ({ type, ...notice }) => handler(notice)),
});
