import { useEffect, useState } from 'react';
import {
  arePhotosDenied,
  askForPhotos,
  pickDocument,
  pickFromCameraApp,
  pickFromGallery,
} from '../../services/pickers';
import { prepareFile } from '../../services/prepareFile';

// Picks from the camera, the gallery or the files. A valid file goes to `onPicked(file)`; any other
// sets `error`.
export function useFileChoice({ imagesOnly, onPicked }) {
  const [photosDenied, setPhotosDenied] = useState(false);
  const [{ busy, error }, setState] = useState({});

  useEffect(() => {
    arePhotosDenied().then(denied => denied && setPhotosDenied(true));
  }, []);

  async function take(pick) {
    setState({});
    try {
      const picked = await pick();
      if (!picked) return;
      setState({ busy: true });
      await onPicked(await prepareFile(picked, { imagesOnly }));
      setState({});
    } catch (problem) {
      setState({ error: problem });
    }
  }

  async function pickIfAllowed() {
    if (await askForPhotos()) return pickFromGallery();
    setPhotosDenied(true);
    return null;
  }

  return {
    photosDenied,
    busy,
    error,
    fromCamera: photo => take(() => photo),
    fromCameraApp: () => take(pickFromCameraApp),
    fromGallery: () => take(pickIfAllowed),
    fromFiles: () => take(() => pickDocument({ imagesOnly })),
  };
}
