const realNow = Date.now;

// Moves the process's one clock. It keeps running from where it is put.
export const clock = {
  set(instant) {
    const shift = new Date(instant).getTime() - realNow();
    Date.now = () => realNow() + shift;
  },
  // Until it is next set or advanced.
  freeze() {
    const instant = Date.now();
    Date.now = () => instant;
  },
  advance(ms) {
    clock.set(Date.now() + ms);
  },
};
