import {View} from 'react-native';

/** Returns a slider on which tests fire `valueChange` and `slidingComplete`. */
export default function createFakeSlider() {
  return function Slider({label, valueText, ...props}) {
    return (
      <View
        {...props}
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
      />
    );
  };
}
