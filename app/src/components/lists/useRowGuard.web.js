// A browser does not say when an element moves. So after each change of the page this looks where
// the rows are, which also catches a row that was pushed down by a notice above its list.
import { useLayoutEffect } from 'react';
import { JUST_MOVED_MS } from './justMoved';

let isWatching = false;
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

function guardMovedRows(rows) {
  const before = placesByScreen;
  const offsets = new Map();
  placesByScreen = new Map();
  for (const row of rows) {
    const screen = screenOf(row);
    // Rows that can be dragged slide about, so they are told apart by their place in the list.
    const offset = offsetOf(row.closest('[data-sliding-rows]') ?? row, offsets);
    const place = [row.dataset.row, row.dataset.place, offset].join();
    placesByScreen.set(screen, (placesByScreen.get(screen) ?? new Set()).add(place));
    if (before.get(screen)?.has(place) === false) {
      row.animate({ pointerEvents: ['none', 'none'] }, JUST_MOVED_MS);
    }
  }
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

function watchRows() {
  if (isWatching) return;
  isWatching = true;
  function look() {
    const rows = shownRows();
    guardMovedRows(rows);
    keepFocus(rows);
  }
  document.addEventListener('focusin', noteFocus);
  new MutationObserver(look).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['data-row', 'data-place', 'aria-hidden', 'disabled'],
  });
  // Otherwise a late font or a resize would count as a move at the next change.
  document.fonts.addEventListener('loadingdone', look);
  addEventListener('resize', look);
  queueMicrotask(look);
}

function swallowPress(event) {
  if (event.key !== 'Enter' && event.key !== ' ') return;
  event.preventDefault();
  event.stopPropagation();
}

// Props for a row's View.
export function useRowGuard({ id, place, isGone }) {
  useLayoutEffect(watchRows, []);
  return {
    dataSet: { row: id, place },
    tabIndex: -1,
    onKeyDownCapture: isGone ? swallowPress : undefined,
  };
}
