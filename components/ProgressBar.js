import Bar from 'react-native-progress/Bar';

import {useTheme} from './theme';

/** `progress` is 0 to 1; colours are token names. Without `label` the bar is decorative. */
export default function ProgressBar({
  progress,
  label,
  color = 'primary',
  trackColor = 'surfaceVariant',
  height = 6,
  style,
}) {
  const {colors} = useTheme();
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.floor(progress * 100),
      }
    : {'aria-hidden': true};

  return (
    <Bar
      {...accessibilityProps}
      progress={progress}
      animated={false}
      width={null}
      height={height}
      borderWidth={0}
      borderRadius={height / 2}
      color={colors[color]}
      unfilledColor={colors[trackColor]}
      style={style}
    />
  );
}
