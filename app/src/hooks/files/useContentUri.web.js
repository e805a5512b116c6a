import { useEffect, useState } from 'react';

// An address for a Blob, which stops working when the component goes.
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
