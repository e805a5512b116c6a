let errands = 0;

export const isOnErrand = () => errands > 0;

// Android sends the app to the background for a picker, a share sheet or a permission dialog.
// Run those through here, so that the unlock gate does not take them for leaving the app.
export async function onErrand(task) {
  errands += 1;
  try {
    return await task();
  } finally {
    errands -= 1;
  }
}
