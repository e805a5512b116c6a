import { now } from '../../utils/clock';
import { newId } from '../../utils/newId';
import { watchOtherTabs } from '../deviceStorage';
import { uploadFile } from '../files';
import { deleteLocalFile } from '../localFiles';
import { socket } from '../socket';
import { openThread } from './conversations';
import { readDrafts } from './drafts';
import { createOutbox } from './outbox';
import { isOutboxKey, outboxStorage } from './outboxStorage';
import { unsent } from './unsent';

const clock = {
  now: () => Date.now(),
  serverNow: now,
  setTimeout: (step, ms) => setTimeout(step, ms),
  clearTimeout: timer => clearTimeout(timer),
};

// Runs this person's outbox until the result is called.
export function startOutbox(store) {
  const outbox = createOutbox({
    storage: outboxStorage(store),
    socket,
    files: { upload: uploadFile, drop: deleteLocalFile },
    openThread,
    clock,
    newId,
    onChange: entries => unsent.setState({ entries }),
  });
  unsent.setState({ outbox });
  outbox.load();
  readDrafts(store).then(saved =>
    unsent.setState(state =>
      state.outbox === outbox ? { drafts: { ...saved, ...state.drafts } } : state,
    ),
  );
  const stopWatching = watchOtherTabs(isOutboxKey, outbox.load);

  return () => {
    stopWatching();
    outbox.stop();
    unsent.setState(unsent.getInitialState());
  };
}
