import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { withSystemDialog } from '../utils/systemDialog';

export const printHtml = html =>
  withSystemDialog(() => printAsync({ html })).catch(error => {
    // iOS reports a dialog that was closed without printing as a failure.
    if (Platform.OS !== 'ios') throw error;
  });
