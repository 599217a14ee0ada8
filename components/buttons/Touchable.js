import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with pressed and disabled feedback. Its role defaults to `button`. */
export default function Touchable({
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
