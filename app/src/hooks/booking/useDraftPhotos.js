import { deleteLocalFile, persistFile } from '../../services/localFiles';

// If the device has no room for a copy, the photo is still sent. It just does not survive a reload.
const keep = file => (file.keptAs ? file : persistFile(file).catch(() => file));

// The photos in a booking draft, by child. Returns `[photos, setPhotos(childId, files)]`.
export function useDraftPhotos({ photos }, changeDraft) {
  async function setPhotos(childId, files) {
    const kept = await Promise.all(files.map(keep));
    changeDraft({ photos: { ...photos, [childId]: kept } });
    photos[childId]?.filter(file => !files.includes(file)).forEach(deleteLocalFile);
  }
  return [photos, setPhotos];
}
