import { useEffect, useLayoutEffect, useReducer, useRef, useState } from 'react';
import { ownChanges } from '../../utils/ownChanges';
import { createHold } from './hold';

const byId = item => item.id;

// For lists that push each other down the screen, and so must hold still together.
export function useHold() {
  const [hold] = useState(createHold);
  useEffect(() => ownChanges.subscribe(hold.showOwnChange), [hold]);
  return hold;
}

function inPlacesOf(shown, live, growsAtEnd) {
  const unplaced = new Map(live.map(row => [row.key, row]));
  const rows = shown.map(row => {
    const current = unplaced.get(row.key);
    unplaced.delete(row.key);
    return current ?? { ...row, isGone: true };
  });
  return growsAtEnd ? [...rows, ...unplaced.values()] : rows;
}

// Keeps a live list's rows in their places while someone is at work in it. The order catches up
// when they pause, leave, or make a change of their own. Put `hold.props` on the View around the
// list, and draw each of `rows`, a `{ key, item, isGone }`, inside a HeldRow.
// - `hold` is one from `useHold`, to share it with other lists.
// - `scope` names what is listed, such as a search. When it changes, the list starts afresh.
// - `growsAtEnd` shows new rows at once, at the end. It suits a list with nothing under it.
export function useHeldList(items, { keyOf = byId, hold: shared, scope, growsAtEnd } = {}) {
  const own = useHold();
  const hold = shared ?? own;
  const [, redraw] = useReducer(count => count + 1, 0);
  const shown = useRef(null);

  const live = items.map(item => ({ key: keyOf(item), item, isGone: false }));
  const isHeld = hold.isOn() && shown.current !== null && shown.current.scope === scope;
  const rows = isHeld ? inPlacesOf(shown.current.rows, live, growsAtEnd) : live;
  const isBehind = rows.length !== live.length || rows.some((row, index) => row !== live[index]);

  useLayoutEffect(() => {
    shown.current = { rows, scope, isBehind };
  });
  useEffect(
    () =>
      hold.onCatchUp(() => {
        if (hold.isOn() || !shown.current?.isBehind) return;
        shown.current = null;
        redraw();
      }),
    [hold],
  );
  return { rows, hold };
}
