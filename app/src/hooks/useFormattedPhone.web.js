import { useLazyModule } from './useLazyModule';

const loadLibrary = () => import('../utils/lazyPhone');

// The library is large, so a number shows as stored until it has arrived.
export function useFormattedPhone(phone) {
  const library = useLazyModule(loadLibrary);
  return library ? library.formatPhone(phone) : phone;
}
