import {View} from 'react-native';

import {getTranslation} from '../logic/localization/localization';
import {radii} from '../styles/tokens';
import {useTheme} from './theme';

/** A block in the shape of content that is loading. */
export default function Skeleton({
  height,
  width = '100%',
  radius = radii.card,
  style,
}) {
  const {colors} = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={getTranslation('common.loading')}
      style={[
        {
          height,
          width,
          borderRadius: radius,
          backgroundColor: colors.surfaceVariant,
        },
        style,
      ]}
    />
  );
}
