// react-native-web with a phone's text size setting, which it lacks. The app's
// views import this module as `react-native` in the preview.
import {createElement} from 'react';
import * as web from 'react-native-web';
import {create} from 'zustand';

export * from 'react-native-web';

const useFontScale = create(() => 1);

/** Sets the system's text size: 2 is 200%. */
export function setFontScale(fontScale) {
  useFontScale.setState(fontScale, true);
}

export function useWindowDimensions() {
  return {...web.useWindowDimensions(), fontScale: useFontScale()};
}

// A phone scales font size and line height, and no other dimension.
function createScaledComponent(Component) {
  return function ScaledComponent({
    allowFontScaling = true,
    maxFontSizeMultiplier,
    style,
    ...props
  }) {
    const fontScale = useFontScale();
    const scale = allowFontScaling
      ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
      : 1;
    if (scale === 1) {
      return createElement(Component, {...props, style});
    }
    const {fontSize, lineHeight} = web.StyleSheet.flatten(style);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return createElement(Component, {...props, style: [style, scaledStyle]});
  };
}

export const Text = createScaledComponent(web.Text);
export const TextInput = createScaledComponent(web.TextInput);
