/**
 * Chromium flings after a swipe even where nothing may scroll, and spends the next tap on stopping
 * that fling. A phone has no such fling, so the swipes that the app handles are kept from Chromium.
 */
export function keepTapsAfterSwipes() {
  function claim(event: TouchEvent) {
    const isOurs = (event.target as Element).closest('[style*="touch-action: none"]');
    if (isOurs && event.cancelable) event.preventDefault();
  }
  addEventListener('touchmove', claim, { passive: false });
}
