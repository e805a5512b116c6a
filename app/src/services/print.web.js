// expo-print would print the open screen, so the document gets an unseen frame of its own.
export async function printHtml(html) {
  const frame = Object.assign(document.createElement('iframe'), { title: 'Print', tabIndex: -1 });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  document.body.append(frame);
  frame.contentDocument.documentElement.innerHTML = html;
  await Promise.allSettled([...frame.contentDocument.images].map(image => image.decode()));
  frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}
