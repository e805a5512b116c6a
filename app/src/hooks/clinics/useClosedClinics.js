import { openingAt } from '../../../../rules/opening.js';
import { useNow } from '../useNow';
import { useClinics } from './useClinics';

// Those of `clinics` that are not known to be open, each with its `opening` now. That is worked out
// on the device, so it stays true offline.
export function useClosedClinics(clinics) {
  const now = useNow(30_000);
  return clinics
    .map(clinic => ({ ...clinic, opening: openingAt(clinic.openPeriods, now) }))
    .filter(({ opening }) => !opening?.isOpen);
}

export const useClosedClinic = clinicId =>
  useClosedClinics(useClinics().data ?? []).find(({ id }) => id === clinicId);
