// Many desktop browsers have no share sheet, and a page without HTTPS has no clipboard either.
export function sharingMethod() {
  if (navigator.share) return 'share';
  return navigator.clipboard ? 'copy' : null;
}

export async function shareText(text) {
  if (!navigator.share) return navigator.clipboard.writeText(text);
  await navigator.share({ text }).catch(error => {
    if (error.name !== 'AbortError') throw error;
  });
}
