// What a phone does by itself and the libraries' browser versions leave out.
import {getComponentProp} from './componentProps';

const HIDDEN_SCREEN_SELECTOR = '[aria-hidden="true"]:has([role="heading"])';
const MAX_TAP_DISTANCE = 10;

// React Navigation only sets aria-hidden on a covered screen, which leaves its
// controls in the focus order.
function makeCoveredScreensInert() {
  const selector = `[inert], ${HIDDEN_SCREEN_SELECTOR}`;
  for (const element of document.querySelectorAll(selector)) {
    element.inert = element.ariaHidden === 'true';
  }
}

// A phone's screen reader announces a sheet's title. A browser needs it as the
// name of the dialog, for which the sheet library has no prop.
function nameDialogs() {
  const selector = '[role="dialog"]:not([aria-label])';
  for (const dialog of document.querySelectorAll(selector)) {
    dialog.ariaLabel = dialog.querySelector('[role="heading"]')?.textContent;
  }
}

// react-native-web ignores `accessibilityState`, which the radio button library sets.
function exposeCheckedStates() {
  for (const radio of document.querySelectorAll('[role="radio"]')) {
    const state = getComponentProp(radio, 'accessibilityState');
    if (state) {
      radio.ariaChecked = String(state.checked);
    }
  }
}

new MutationObserver(() => {
  exposeCheckedStates();
  makeCoveredScreensInert();
  nameDialogs();
}).observe(document.body, {
  subtree: true,
  childList: true,
  attributeFilter: ['aria-hidden', 'role'],
});

// A swipe cancels a press. A mouse drag ends with a click if the element followed it.
let pointerDownEvent = null;

function cancelClickAfterDrag(event) {
  const isFromPointer = event.detail > 0 && pointerDownEvent;
  if (
    isFromPointer &&
    Math.hypot(event.x - pointerDownEvent.x, event.y - pointerDownEvent.y) >
      MAX_TAP_DISTANCE
  ) {
    event.stopPropagation();
  }
}

window.addEventListener('click', cancelClickAfterDrag, {capture: true});
window.addEventListener(
  'pointerdown',
  (event) => {
    pointerDownEvent = event;
  },
  {capture: true},
);
