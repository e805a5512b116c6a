// What a person switched off stays off when a reload or "Join again" brings them back to the room.
const KEY = 'callChoices';

const choicesIn = ({ muted, wantsCamera, audioOnly, facing }) => ({
  muted,
  wantsCamera,
  audioOnly,
  facing,
});

// Call it before joining. Each later change of `state` is saved.
export async function restoreChoices(store, roomName, state) {
  const saved = JSON.parse(await store.getItem(KEY));
  if (saved?.roomName === roomName) state.setState(choicesIn(saved));
  const textOf = call => JSON.stringify({ roomName, ...choicesIn(call) });
  state.subscribe((call, before) => {
    if (textOf(call) !== textOf(before)) store.setItem(KEY, textOf(call));
  });
}

export const forgetChoices = store => store.removeItem(KEY);
