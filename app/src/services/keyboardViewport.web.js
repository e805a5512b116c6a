// Safari ignores `interactive-widget`: its keyboard lies over the page, and only the visual
// viewport shrinks. While it does, public/index.html fits the app and its sheets into that.
export function fitAppAboveKeyboard() {
  const viewport = window.visualViewport;
  const page = document.documentElement;

  function fit() {
    // A pinch shrinks the visual viewport too, and must stay a zoom.
    const isZoomed = viewport.scale > 1.01;
    page.classList.toggle('keyboard-open', !isZoomed && viewport.height < page.clientHeight - 1);
    page.style.setProperty('--visible-top', `${viewport.offsetTop}px`);
    page.style.setProperty('--visible-height', `${viewport.height}px`);
  }

  viewport.addEventListener('scroll', fit);
  viewport.addEventListener('resize', () => {
    fit();
    if (page.classList.contains('keyboard-open')) {
      document.activeElement?.scrollIntoView({ block: 'nearest' });
    }
  });
}
