import { Modal } from 'react-native';

// An iPhone that is held sideways would otherwise be turned upright by each modal.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

export const Overlay = props => (
  <Modal statusBarTranslucent supportedOrientations={ORIENTATIONS} {...props} />
);
