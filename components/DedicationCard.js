import {StyleSheet, View} from 'react-native';

import {getTranslation} from '../logic/localization/localization';
import {radii, spacing} from '../styles/tokens';
import Icon from './Icon';
import {BodyText} from './text/Text';
import {useThemedStyles} from './theme';

export const DEDICATION_ICONS = {
  soul: 'candle',
  healing: 'heart-pulse',
  success: 'sprout-outline',
};

export function formatDedication({type, name_text: name}) {
  return `${getTranslation(`donate.banner.${type}`)} ${name}`;
}

/** A dedication as learners see it: on Today, and in the donor's preview. */
export default function DedicationCard({dedication, style, ...viewProps}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View {...viewProps} style={[styles.card, style]}>
      <Icon name={DEDICATION_ICONS[dedication.type]} size={20} color="accent" />
      <BodyText color="accent" style={styles.text}>
        {getTranslation(`donate.banner.${dedication.type}`)}{' '}
        <BodyText color="accent" weight="bold" style={styles.name}>
          {dedication.name_text}
        </BodyText>
      </BodyText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      minHeight: 44,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.accentContainer,
    },
    text: {flex: 1, fontSize: 15},
    name: {fontSize: 15},
  });
