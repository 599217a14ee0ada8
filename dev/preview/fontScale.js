// A phone's text size setting, which a browser lacks. It scales font size and
// line height, and no other dimension.
import {Dimensions} from 'react-native';

import {getComponentProp} from './componentProps';

const scaleStyle = document.createElement('style');
scaleStyle.textContent = `[data-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;
let currentScale = 1;

function measureScaledText(element) {
  const maxScale = getComponentProp(element, 'maxFontSizeMultiplier');
  if (maxScale === undefined) {
    return [];
  }
  const scale = Math.min(currentScale, maxScale);
  const scaleLength = (length) =>
    length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
  const {fontSize, lineHeight} = getComputedStyle(element);
  return [[element, scaleLength(fontSize), scaleLength(lineHeight)]];
}

/** Every scalable text of the app sets `maxFontSizeMultiplier`. */
function scaleTexts() {
  scaleStyle.remove();
  const elements = [...document.body.querySelectorAll('*')];
  for (const [element, fontSize, lineHeight] of elements.flatMap(
    measureScaledText,
  )) {
    element.dataset.scaled = '';
    element.style.setProperty('--scaled-font-size', fontSize);
    element.style.setProperty('--scaled-line-height', lineHeight);
  }
  document.head.append(scaleStyle);
}

const observer = new MutationObserver(scaleTexts);

// This listener precedes the views' own, so they read the changed value.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = currentScale;
});

/** Sets the system's text size: 2 is 200%. */
export function setFontScale(fontScale) {
  currentScale = fontScale;
  if (fontScale === 1) {
    observer.disconnect();
    scaleStyle.remove();
  } else {
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    scaleTexts();
  }
  window.visualViewport.dispatchEvent(new Event('resize'));
}
