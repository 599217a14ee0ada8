import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../styles/tokens';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import {Caption, NameText} from '../text/Text';
import {useThemedStyles} from '../theme';

/** The headline of a download sheet. `progress`, from 0 to 1, is optional. */
export default function DownloadSummary({
  icon,
  color = 'primary',
  title,
  caption,
  progress,
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <Icon name={icon} size={32} color={color} />
        <View style={styles.texts}>
          <NameText>{title}</NameText>
          <Caption>{caption}</Caption>
        </View>
      </View>
      {progress !== undefined && <ProgressBar progress={progress} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    texts: {flex: 1},
  });
