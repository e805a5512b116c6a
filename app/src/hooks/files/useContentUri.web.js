import { useEffect, useState } from 'react';

// An object URL for a Blob, revoked when the component unmounts.
export function useContentUri(blob) {
  const [shown, setShown] = useState({});
  useEffect(() => {
    if (!blob) return undefined;
    const uri = URL.createObjectURL(blob);
    setShown({ blob, uri });
    return () => URL.revokeObjectURL(uri);
  }, [blob]);
  return shown.blob === blob ? shown.uri : undefined;
}
