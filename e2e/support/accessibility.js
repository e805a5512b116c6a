import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

async function axeViolations(page) {
  // Loading axe takes longer than running it, so a page keeps it.
  for (const frame of page.frames()) {
    if (await frame.evaluate(() => !window.axe)) await frame.evaluate(AXE);
  }
  return page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
}

// Runs in the page.
export function layoutFaults() {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'option'];
  const targets = ['a, button, input, textarea, select', ...roles.map(role => `[role=${role}]`)];
  const describe = (element, box) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}" ${Math.round(box.width)}x${Math.round(box.height)}`;
  const scrollsSideways = element =>
    element &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  const faults = [];
  for (const element of document.querySelectorAll('body *')) {
    const box = element.getBoundingClientRect();
    if (!box.width || !box.height || element.closest('[aria-hidden=true]')) continue;
    if (element.matches(targets.join()) && Math.min(box.width, box.height) < 43.5) {
      faults.push(`small target: ${describe(element, box)}`);
    }
    if ((box.right > innerWidth + 1 || box.left < -1) && !scrollsSideways(element.parentElement)) {
      faults.push(`off the side: ${describe(element, box)}`);
    }
  }
  return faults;
}

// Runs in the page: the texts that have lost their end to a limit on their lines.
export const textsCutShort = () =>
  [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter(text => text.clientWidth > 1 && getComputedStyle(text).overflow !== 'visible')
    .filter(
      text => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 8,
    )
    .map(text => text.textContent);

// No axe-core violation, no target under 44 points, and nothing off the side of the screen.
export async function expectAccessible(page, { soft = false } = {}) {
  const violations = await axeViolations(page);
  const broken = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 240)}`),
  );
  const faults = [...broken, ...(await page.evaluate(layoutFaults))];
  expect.configure({ soft })(faults).toEqual([]);
}
