import { useEffect } from 'react';
import { keepScreenOn } from '../../services/calls/wakeLock';

export const useKeepScreenOn = () => useEffect(keepScreenOn, []);
