import { useRef, useState } from 'react';
import { ApiError } from '../services/ApiError';

// Stops a form's save once for each existing entry that the new one looks like. `check(matches,
// message)` throws if any of them has not been shown yet, so saving again goes through.
export function useMatchCheck() {
  const [matches, setMatches] = useState([]);
  const shown = useRef(new Set());
  function check(found, message) {
    const isNews = found.some(({ id }) => !shown.current.has(id));
    for (const { id } of found) shown.current.add(id);
    setMatches(found);
    if (isNews) throw new ApiError({ code: 'looks_like_double', message, status: 409 });
  }
  return { matches, check };
}
