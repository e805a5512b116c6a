import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';

const LOGINS = { guardian: 'parent', doctor: 'doctor', staff: 'desk', admin: 'admin' };

let server;

// Also after a start that failed or timed out: a server that is left running keeps Jest from exiting.
afterAll(async () => {
  if (server?.kill()) await once(server, 'exit');
});

function addressOfServer() {
  return new Promise((resolve, reject) => {
    server.stdout.on('data', text => {
      const [, address] = /practice is at (\S+)/.exec(text) ?? [];
      if (address) resolve(address);
    });
    server.on('exit', code => reject(new Error(`The demo ended with code ${code}.`)));
  });
}

// Under Jest, fetch and XMLHttpRequest are the phone's, with nothing behind them.
async function send(address, config) {
  const options = { method: config.method, headers: config.headers.toJSON(), agent: false };
  const request = http.request(address + axios.getUri(config), options).end(config.data);
  const [response] = await once(request, 'response');
  const data = (await response.setEncoding('utf8').toArray()).join('');
  // Compiling a lazy module on a cold cache can block Jest for longer than the server waits.
  if (response.statusCode === 408) return send(address, config);
  const answer = { status: response.statusCode, data };
  if (answer.status < 400) return answer;
  throw new AxiosError('Refused', undefined, config, undefined, answer);
}

// The real server with the sample practice, which from now on answers the app's requests.
export async function startDemoPractice() {
  server = spawn(process.execPath, [path.join(__dirname, '../../server/cli.js'), 'demo'], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const address = await addressOfServer();
  const underWay = [];
  const refused = [];
  axios.defaults.adapter = config => {
    const answer = send(address, config);
    const note = ({ message, response }) =>
      refused.push(`${config.method} ${axios.getUri(config)}: ${response?.data ?? message}`);
    underWay.push(answer.catch(note));
    return answer;
  };

  const sessions = {};
  for (const [role, login] of Object.entries(LOGINS)) {
    const credentials = { email: `${login}@example.org`, password: 'demo-password' };
    sessions[role] = (await axios.post('/auth/login', credentials)).data;
  }
  const ask = async (role, request) => {
    const headers = { Authorization: `Bearer ${sessions[role].token}` };
    return (await axios.request({ ...request, headers })).data;
  };

  return {
    sessions,
    ask,
    // Waits until the app asks for nothing more. Gives the requests that the server refused.
    async settle() {
      for (let quiet = 0; quiet < 3;) {
        quiet = underWay.length > 0 ? 0 : quiet + 1;
        await act(async () => {
          await Promise.all(underWay.splice(0));
          await jest.advanceTimersByTimeAsync(100);
        });
      }
      return refused.splice(0);
    },
  };
}
