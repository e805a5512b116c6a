const hasKeyboard = () => matchMedia('(pointer: fine)').matches;

// On a PC, Enter sends and Shift+Enter makes a new line. An Enter that picks a word in an input
// method (keyCode 229 in Safari) does neither. Ctrl+Enter or Cmd+Enter calls `finish`.
export const composerInput = (text, send, finish) => ({
  // For browsers that cannot size a box to its text.
  rows: text.split('\n').length,
  style: { fieldSizing: 'content' },
  autoFocus: hasKeyboard(),
  onKeyPress(event) {
    const { key, shiftKey, ctrlKey, metaKey, repeat, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === 229 || !hasKeyboard()) return;
    event.preventDefault();
    if (repeat) return;
    if (ctrlKey || metaKey) finish();
    else send();
  },
});

export const stepShortcut = () => (hasKeyboard() ? 'Ctrl+Enter' : null);
