import { useEffect, useState } from 'react';
import {
  arePhotosDenied,
  askForPhotos,
  pickDocument,
  pickFromCameraApp,
  pickFromGallery,
} from '../../services/pickers';
import { prepareFile } from '../../services/prepareFile';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';

// One at a time, since a large photo takes much memory to scale. Gives the usable `files`, and the
// `problem` of the first that is left out.
async function prepareFiles(picked, { imagesOnly, limit }) {
  const files = [];
  let problem;
  for (const one of picked) {
    try {
      if (files.length === limit) throw new Error(t('There is no room for more.'));
      files.push(await prepareFile(one, { imagesOnly }));
    } catch (error) {
      problem ??= error;
    }
  }
  return { files, problem };
}

// Picks up to `limit` files from the camera, the gallery or the device. Those that can be used go to
// `onPicked(...files)`, and a toast tells of the rest. If none can be used, `error` says why.
export function useFileChoice({ imagesOnly, limit = 1, onPicked }) {
  const [photosDenied, setPhotosDenied] = useState(false);
  const [{ busy, error }, setState] = useState({});

  useEffect(() => {
    arePhotosDenied().then(denied => denied && setPhotosDenied(true));
  }, []);

  async function take(pick) {
    setState({});
    try {
      const picked = await pick();
      if (picked.length === 0) return;
      setState({ busy: true });
      const { files, problem } = await prepareFiles(picked, { imagesOnly, limit });
      if (files.length === 0) throw problem;
      await onPicked(...files);
      if (problem) {
        const counts = { added: files.length, chosen: picked.length };
        toast(`${t('Added {{added}} of {{chosen}} files.', counts)} ${problem.message}`, {
          tone: 'bad',
        });
      }
      setState({});
    } catch (problem) {
      setState({ error: problem });
    }
  }

  async function pickIfAllowed() {
    if (await askForPhotos()) return pickFromGallery({ limit });
    setPhotosDenied(true);
    return [];
  }

  return {
    photosDenied,
    busy,
    error,
    fromCamera: photo => take(() => [photo]),
    fromCameraApp: () => take(pickFromCameraApp),
    fromGallery: () => take(pickIfAllowed),
    fromFiles: () => take(() => pickDocument({ imagesOnly, limit })),
  };
}
