// Ctrl+Enter finishes a thread and opens the next, whose message box takes the focus. A second press
// would then finish a thread that nobody has read. So a press counts only after a pause, or typing.
export const STEP_PAUSE_MS = 700;

let lastStepAt = -Infinity;

export const stepKey = {
  press(step) {
    const isRepeat = performance.now() - lastStepAt < STEP_PAUSE_MS;
    lastStepAt = performance.now();
    if (!isRepeat) step();
  },
  threadChanged: () => void (lastStepAt = performance.now()),
  typed: () => void (lastStepAt = -Infinity),
};
