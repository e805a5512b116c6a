import { familyZip } from '../../services/account';
import { useSaveFile } from '../useSaveFile';

export function useFamilyZip() {
  const { run, busy } = useSaveFile();
  return { download: () => run(familyZip), busy };
}
