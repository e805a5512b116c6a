// Times how long nobody has touched this browser tab. It needs the DOM, so only the web loads it.
import { MINUTE } from '../../../rules/calendar.js';
import { ACTIVITY_REPORT_MS, IDLE_MINUTES } from '../../../rules/idle.js';
import { api } from './api';
import { expireSession } from './session';

const INPUTS = ['pointerdown', 'pointermove', 'click', 'keydown', 'input', 'wheel'];
const KEY = 'idle';

// Calls `onWarn` a minute before it signs out. Returns the function that stops it.
export function watchIdleness({ token, store, isInCall, onWarn }) {
  const stopping = new AbortController();
  // A duplicated tab has the same session, so input in either keeps both signed in.
  const otherTabs = new BroadcastChannel(`${KEY}:${token}`);
  const state = { inputAt: Date.now(), reportedAt: 0, minutes: IDLE_MINUTES };
  let triedAt = 0;
  let timer;

  const timeLeft = () => state.inputAt + state.minutes * MINUTE - Date.now();

  // The touch that wakes a sleeping computer comes too late.
  function noteInput(at) {
    if (timeLeft() > 0) state.inputAt = Math.max(state.inputAt, at);
  }

  async function report() {
    triedAt = Date.now();
    const { inputAt } = state;
    otherTabs.postMessage(inputAt);
    const { idleMinutes } = await api.post('/auth/activity');
    Object.assign(state, { reportedAt: inputAt, minutes: idleMinutes });
  }

  // Unlike a sign-out by choice, it keeps the drafts.
  function signOut() {
    clearInterval(timer);
    api.post('/auth/logout', undefined, { keepSession: true }).catch(() => {});
    expireSession(token);
  }

  function check() {
    if (isInCall()) state.inputAt = Date.now();
    if (timeLeft() <= 0) return signOut();
    if (timeLeft() <= MINUTE) onWarn();
    const isReportDue =
      state.inputAt > state.reportedAt && Date.now() - triedAt >= ACTIVITY_REPORT_MS;
    if (isReportDue) report().catch(() => {});
    // It is stored so that a reload does not start the time again.
    store.setItem(KEY, JSON.stringify(state)).catch(() => {});
  }

  store.getItem(KEY).then(saved => {
    const { signal } = stopping;
    if (signal.aborted) return;
    Object.assign(state, JSON.parse(saved));
    for (const type of INPUTS) {
      window.addEventListener(type, () => noteInput(Date.now()), {
        capture: true,
        passive: true,
        signal,
      });
    }
    otherTabs.onmessage = ({ data }) => noteInput(data);
    timer = setInterval(check, 1000);
    check();
  });

  return () => {
    stopping.abort();
    clearInterval(timer);
    otherTabs.close();
  };
}
