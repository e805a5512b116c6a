import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { Component } from 'react';
import { App } from '../App';
import { ToastHost } from '../src/components/common';
import { AppearanceProvider } from '../src/context/AppearanceContext';
import { SessionProvider } from '../src/context/SessionContext';
import { endSession, startSession } from '../src/services/session';

const Stack = createNativeStackNavigator();

export const personWithRole = role => ({
  id: `${role}-id`,
  role,
  fullName: 'Pat Rivera',
  email: 'pat@example.org',
});

export const refusal = (status, error) => ({ status, error });

const notFound = refusal(404, { code: 'not_found', message: 'Not found.' });

// replies: { 'GET /children': body | refusal(...) | request => either }. Gives the requests made.
function answerWith(replies) {
  const requests = [];
  axios.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    requests.push(request);
    const reply = route in replies ? replies[route] : notFound;
    const data = typeof reply === 'function' ? await reply(request) : reply;
    if (!data?.error) return { status: 200, data };
    throw new AxiosError('Refused', undefined, config, undefined, { status: data.status, data });
  };
  return requests;
}

let crash = null;

// A crash while `findBy` waits would leave it waiting until the test times out. So it is caught
// here, and fails the test afterwards.
class CatchCrash extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  componentDidCatch(error) {
    crash = error;
  }

  render() {
    return this.state.hasCrashed ? null : this.props.children;
  }
}

async function mount(element, { user = personWithRole('guardian'), replies }) {
  const requests = answerWith({ 'GET /account': user, ...replies });
  if (user) await startSession({ token: 'token', user });
  render(element, { wrapper: CatchCrash });
  await act(async () => {});
  return { requests };
}

// The whole app. `user: null` starts it signed out.
export const renderApp = (options = {}) => mount(<App />, options);

// One screen or component inside the app's providers. `params` are its route's.
export const renderScreen = (Screen, { params = {}, ...options } = {}) =>
  mount(
    <AppearanceProvider>
      <SessionProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Screen" component={Screen} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost underOverlays />
      </SessionProvider>
    </AppearanceProvider>,
    options,
  );

// The cache's timers run for days. Fake ones cannot keep Jest alive.
beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await act(endSession);
  const error = crash;
  crash = null;
  if (error) throw error;
});
