import { isImage, PDF } from '../../../rules/files.js';
import { storedFileQuery } from './files';

// The pictures that a cached reply names: a thread's, or those of a list of records.
function pictureKeysIn(data) {
  const messages = data?.newestFirst ?? [];
  const items = data?.pages?.flatMap(page => page.items) ?? [];
  return [
    ...messages.map(message => message.attachmentMime !== PDF && message.attachmentKey),
    ...items.map(item => isImage(item.fileMime) && item.fileKey),
  ].filter(Boolean);
}

// Saves the thumbnail of each picture whose text is on the device, so that both show offline. They
// come one at a time, to leave a weak signal to what is on screen. Returns the way to stop.
export function prefetchThumbnails(queryClient) {
  const seen = new Set();
  let previous = Promise.resolve();
  let isStopped = false;

  function prefetchFor({ state }) {
    for (const fileKey of pictureKeysIn(state.data)) {
      if (seen.has(fileKey)) continue;
      seen.add(fileKey);
      previous = previous.then(
        () => isStopped || queryClient.prefetchQuery(storedFileQuery(fileKey, true)),
      );
    }
  }

  const cache = queryClient.getQueryCache();
  cache.getAll().forEach(prefetchFor);
  const unsubscribe = cache.subscribe(({ action, query }) => {
    if (action?.type === 'success') prefetchFor(query);
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
