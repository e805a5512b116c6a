import { useEffect, useState } from 'react';
import { latinSearchKey } from '../../../rules/search.js';

// The server's name folding, for staff screens. Its table is a large download, so Latin letters
// alone are folded until it has arrived, or if it cannot be fetched.
export function useSearchKey() {
  const [loaded, setLoaded] = useState(null);
  useEffect(() => {
    import('../../../rules/search-key.js').then(setLoaded, () => {});
  }, []);
  return loaded?.searchKey ?? latinSearchKey;
}
