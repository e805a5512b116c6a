import { latinSearchKey } from '../../../rules/search.js';
import { useLazyModule } from './useLazyModule';

const loadTable = () => import('../../../rules/search-key.js');

// The server's name folding, for staff screens. Its table is a large download, so Latin letters
// alone are folded until it has arrived, or if it cannot be fetched.
export const useSearchKey = () => useLazyModule(loadTable)?.searchKey ?? latinSearchKey;
