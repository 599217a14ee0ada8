import NativeSlider from '@react-native-community/slider';
import {I18nManager, StyleSheet, View} from 'react-native';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/**
 * A slider from 0 to `maximumValue` that runs left to right in every locale.
 * A screen reader moves it by `accessibilityStep`.
 */
export default function Slider({
  value,
  maximumValue,
  accessibilityStep,
  label,
  valueText,
  color,
  trackColor,
  onValueChange,
  onSlidingComplete,
  testID,
}) {
  function handleAccessibilityAction({nativeEvent}) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSlidingComplete(value + direction * accessibilityStep);
  }

  return (
    <View
      accessible
      // iOS has no trait for role="slider", so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      testID={testID}>
      <NativeSlider
        // Both native sliders follow the forced layout direction.
        inverted={I18nManager.isRTL}
        tapToSeek
        // Without a step, Android divides the whole range into 128 positions.
        step={1}
        importantForAccessibility="no"
        value={value}
        maximumValue={maximumValue}
        minimumTrackTintColor={color}
        maximumTrackTintColor={trackColor}
        thumbTintColor={color}
        onValueChange={onValueChange}
        onSlidingComplete={onSlidingComplete}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: 44},
});
