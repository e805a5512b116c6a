// A browser does not say when an element moves. So after each change of the page this looks where
// the rows are, which also catches a row that was pushed down by a notice above its list.
import { useLayoutEffect } from 'react';
import { JUST_MOVED_MS } from './justMoved';

let isWatching = false;
let hasPageChanged = false;
let placesByScreen = new Map();
let focused = null;

const screenOf = row => row.closest('[role=main], [aria-modal]');

const shownRows = () =>
  [...document.querySelectorAll('[data-row]')].filter(row => !row.closest('[aria-hidden=true]'));

// Where an element is, however far anything is scrolled.
function offsetOf(element, known = new Map()) {
  if (!element) return [0, 0];
  if (!known.has(element)) {
    const [x, y] = offsetOf(element.offsetParent, known);
    known.set(element, [x + element.offsetLeft, y + element.offsetTop]);
  }
  return known.get(element);
}

// Gives the rows that have moved since the last call.
function movedRows(rows) {
  const before = placesByScreen;
  const offsets = new Map();
  placesByScreen = new Map();
  return rows.filter(row => {
    const screen = screenOf(row);
    // Rows that can be dragged slide about, so they are told apart by their place in the list.
    const offset = offsetOf(row.closest('[data-sliding]') ?? row, offsets);
    const place = [row.dataset.row, row.dataset.place, offset].join();
    placesByScreen.set(screen, (placesByScreen.get(screen) ?? new Set()).add(place));
    return before.get(screen)?.has(place) === false;
  });
}

function noteFocus({ target }) {
  const row = target.closest('[data-row]');
  focused = row && { target, id: row.dataset.row, screen: screenOf(row), offset: offsetOf(row) };
}

// When the focused button goes, the focus goes to its row, or else to the nearest. It never goes to
// another button, which a second Enter would press.
function keepFocus(rows) {
  if (!focused) return;
  if (focused.target.isConnected && !focused.target.disabled) return noteFocus(focused);
  const { id, screen, offset } = focused;
  const offsets = new Map();
  const distanceTo = row =>
    row.dataset.row === id
      ? -1
      : Math.hypot(...offsetOf(row, offsets).map((at, axis) => at - offset[axis]));
  const [nearest] = rows
    .filter(row => screenOf(row) === screen)
    .sort((one, other) => distanceTo(one) - distanceTo(other));
  focused = null;
  const next = nearest?.querySelector('[role=link]') ?? nearest ?? screen?.closest('[data-screen]');
  next?.focus({ preventScroll: true });
}

// Makes the rows that have moved take no press for a moment, and gives them.
function look() {
  hasPageChanged = false;
  const rows = shownRows();
  const moved = movedRows(rows);
  keepFocus(rows);
  for (const row of moved) row.animate({ pointerEvents: ['none', 'none'] }, JUST_MOVED_MS);
  return moved;
}

// Looking takes time, so the change is drawn first.
function lookOnceDrawn() {
  if (!hasPageChanged) requestAnimationFrame(() => setTimeout(look));
  hasPageChanged = true;
}

// A click can come between a change and the look at it.
function guardEarlyClick(event) {
  const row = hasPageChanged && event.detail > 0 && event.target.closest('[data-row]');
  if (row && look().includes(row)) swallow(event);
}

function watchRows() {
  if (isWatching) return;
  isWatching = true;
  document.addEventListener('focusin', noteFocus);
  document.addEventListener('click', guardEarlyClick, { capture: true });
  new MutationObserver(lookOnceDrawn).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['data-row', 'data-place', 'aria-hidden', 'disabled'],
  });
  // Otherwise a late font or a resize would count as a move at the next change.
  document.fonts.addEventListener('loadingdone', look);
  addEventListener('resize', look);
  lookOnceDrawn();
}

function swallow(event) {
  event.preventDefault();
  event.stopPropagation();
}

const swallowPress = event => (event.key === 'Enter' || event.key === ' ') && swallow(event);

// Props for a row's View.
export function useRowGuard({ id, place, isGone }) {
  useLayoutEffect(watchRows, []);
  return {
    dataSet: { row: id, place },
    tabIndex: -1,
    onKeyDownCapture: isGone ? swallowPress : undefined,
  };
}
