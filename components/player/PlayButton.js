import {ActivityIndicator, StyleSheet} from 'react-native';

import {getTranslation} from '../../logic/localization/localization';
import {radii} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import Icon from '../Icon';
import {useTheme} from '../theme';

const ACTION_BY_STATUS = {playing: 'pause', loading: 'pause', ended: 'replay'};

/**
 * Play, pause or replay for a playback `status`. While loading it shows a
 * spinner and still pauses. Colours are token names.
 */
export default function PlayButton({
  status,
  size,
  iconSize,
  color,
  backgroundColor,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const action = ACTION_BY_STATUS[status] ?? 'play';
  const isLoading = status === 'loading';

  return (
    <Touchable
      aria-label={getTranslation(`lesson.controls.${action}`)}
      aria-busy={isLoading}
      {...touchableProps}
      style={[
        styles.button,
        {width: size, height: size, backgroundColor: colors[backgroundColor]},
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={action} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
