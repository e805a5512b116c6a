import { Share } from 'react-native';
import { withSystemDialog } from '../utils/systemDialog';

// 'share', 'copy', or null where neither is possible.
export const sharingMethod = () => 'share';

export const shareText = message => withSystemDialog(() => Share.share({ message }));
