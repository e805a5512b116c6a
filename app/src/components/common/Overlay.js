import { useEffect } from 'react';
import { Modal } from 'react-native';
import { overlays } from '../../utils/overlays';

// An iPhone that is held sideways would otherwise be turned upright by each modal.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

const count = change => overlays.setState(({ open }) => ({ open: open + change }));

export function Overlay(props) {
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, []);
  return <Modal statusBarTranslucent supportedOrientations={ORIENTATIONS} {...props} />;
}
