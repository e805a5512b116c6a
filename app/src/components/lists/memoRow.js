import { memo } from 'react';
import { useLanguage } from '../../hooks/useLanguage';

// These change for every visit at every change of its queue, and no row of the staff's shows them.
const UNSHOWN = ['forecast', 'lateMinutes', 'likelyMinutes', 'position', 'range', 'waitMinutes'];

const shownOf = value =>
  JSON.stringify(value, (name, inner) => (UNSHOWN.includes(name) ? undefined : inner));

const looksSame = (one, other) =>
  one === other || (typeof one === 'object' && shownOf(one) === shownOf(other));

// A visit's row that is drawn again only when what it shows has changed. Its props must be plain
// data, or functions that stay the same.
export const memoRow = Row =>
  memo(
    function RowInLanguage(props) {
      useLanguage();
      return <Row {...props} />;
    },
    (before, after) =>
      Object.keys({ ...before, ...after }).every(name => looksSame(before[name], after[name])),
  );
