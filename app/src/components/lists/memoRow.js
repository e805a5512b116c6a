import { memo } from 'react';
import { useLanguage } from '../../hooks/useLanguage';

// These change for every visit at every change of its queue, and no row of the staff's shows them.
const UNSHOWN = ['forecast', 'lateMinutes', 'likelyMinutes', 'position', 'range', 'waitMinutes'];

const isData = value => typeof value === 'object' && value !== null;

const namesIn = (one, other) => Object.keys({ ...one, ...other });

function looksSame(one, other) {
  if (one === other || !isData(one) || !isData(other)) return one === other;
  return namesIn(one, other).every(
    name => UNSHOWN.includes(name) || looksSame(one[name], other[name]),
  );
}

// A row that is drawn again only when what it shows has changed. Its props must be plain
// data, or functions that stay the same.
export const memoRow = Row =>
  memo(
    function RowInLanguage(props) {
      useLanguage();
      return <Row {...props} />;
    },
    (before, after) => namesIn(before, after).every(name => looksSame(before[name], after[name])),
  );
