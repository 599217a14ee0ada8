// A phone removes a covered screen from the focus order. In a browser, React
// Navigation only sets aria-hidden on it, so its controls stay focusable.
const HIDDEN_SCREEN_SELECTOR = '[aria-hidden="true"]:has([role="heading"])';
const root = document.getElementById('root');

function updateInertScreens() {
  const candidates = root.querySelectorAll(
    `[inert], ${HIDDEN_SCREEN_SELECTOR}`,
  );
  for (const element of candidates) {
    element.inert = element.ariaHidden === 'true';
  }
}

new MutationObserver(updateInertScreens).observe(root, {
  subtree: true,
  childList: true,
  attributeFilter: ['aria-hidden'],
});
