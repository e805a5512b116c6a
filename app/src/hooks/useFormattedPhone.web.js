import { useEffect, useState } from 'react';

let loaded;

// The library is an eighth of the first load, so a number shows as stored until it has arrived.
export function useFormattedPhone(phone) {
  const [library, setLibrary] = useState(loaded);
  useEffect(() => {
    import('../utils/lazyPhone').then(
      module => setLibrary((loaded = module)),
      () => {},
    );
  }, []);
  return library ? library.formatPhone(phone) : phone;
}
