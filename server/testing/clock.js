const realNow = Date.now;

// Moves the process's one clock. It keeps running from where it is put.
export const clock = {
  set(instant) {
    const shift = new Date(instant).getTime() - realNow();
    Date.now = () => realNow() + shift;
  },
  advance(ms) {
    clock.set(Date.now() + ms);
  },
};
