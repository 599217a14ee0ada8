import {StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {BodyText} from '../text/Text';

export default function SectionTitle({style, ...textProps}) {
  return (
    <BodyText
      role="heading"
      weight="bold"
      color="textSecondary"
      {...textProps}
      style={[styles.title, style]}
    />
  );
}

const styles = StyleSheet.create({
  title: {marginTop: spacing.sm, fontSize: 15},
});
