/* global document, HTMLInputElement */
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { until } from '../support/until.js';

// The app takes two taps within this time for one.
const BETWEEN_TAPS_MS = 600;

const ROLES = {
  button: 'button, [role=button]',
  radio: '[role=radio]',
  tab: '[role=tab]',
  field: 'input, textarea',
};

// Runs in the page. The last match is the one on top.
function findByName(selector, pattern) {
  const nameOf = element => {
    const label = document.getElementById(element.getAttribute('aria-labelledby'));
    const name = element.getAttribute('aria-label') ?? (label ?? element).innerText;
    // Icons are letters from the private use area.
    return name.replace(/[\s\p{Co}]+/gu, ' ').trim();
  };
  // A covered screen keeps its layout, so only its `aria-hidden` gives it away.
  const isUsable = element =>
    element.getClientRects().length > 0 &&
    !element.closest('[aria-hidden=true]') &&
    !element.matches('[aria-disabled=true], :disabled');
  return [...document.querySelectorAll(selector)].findLast(
    element => isUsable(element) && new RegExp(pattern).test(nameOf(element)),
  );
}

// What a person can do in a browser, over a WebDriver session's `send`. Names are patterns.
export function pageOf(send) {
  const run = (script, ...args) =>
    send('ExecuteScript', { script: `return (${script})(...arguments) ?? null`, args });
  const idOf = element => Object.values(element)[0];
  const find = (role, name) =>
    until(`there is a ${role} ${name}`, () => run(findByName, ROLES[role], name.source)).then(idOf);

  async function tap(role, name) {
    await sleep(BETWEEN_TAPS_MS);
    await send('ElementClick', { id: await find(role, name) });
  }

  return {
    run,
    tap,
    open: url => send('Navigate', { url }),
    type: async (name, text) => send('ElementSendKeys', { id: await find('field', name), text }),
    see: text =>
      until(`the page says ${text}`, async () =>
        text.test(await run(() => document.body.innerText)),
      ),

    // WebDriver cannot work the system's file dialog, so it is kept shut and the input is filled.
    async chooseFile(buttonName, file) {
      await run(() => void (HTMLInputElement.prototype.dispatchEvent = () => true));
      await tap('button', buttonName);
      const input = await run(() => document.querySelector('input[type=file]'));
      await run(() => void delete HTMLInputElement.prototype.dispatchEvent);
      await send('ElementSendKeys', { id: idOf(input), text: file });
    },

    async snap(name) {
      const folder = process.env.SCREENSHOT_DIR;
      if (!folder) return;
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(path.join(folder, `${name}.png`), await send('TakeScreenshot'), 'base64');
    },
  };
}
