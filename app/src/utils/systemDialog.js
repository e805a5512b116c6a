let openDialogs = 0;

export const isSystemDialogOpen = () => openDialogs > 0;

// Android sends the app to the background for a picker, a share sheet or a permission dialog. Open
// those through this, so that the app lock does not treat them as leaving the app.
export async function withSystemDialog(task) {
  openDialogs += 1;
  try {
    return await task();
  } finally {
    openDialogs -= 1;
  }
}
