import {StyleSheet, View} from 'react-native';

import Sheet from '../../components/popups/Sheet';
import {Caption} from '../../components/text/Text';
import {spacing} from '../../styles/tokens';

/** Licence notices are legal texts, so they are shown in the original English. */
export default function LicenseSheet({license, onClose}) {
  return (
    <Sheet
      isVisible
      testID="about.licenseSheet"
      title={license.title}
      subtitle={license.subtitle}
      onClose={onClose}>
      <View tabIndex={0} style={styles.notice}>
        {license.packages.map(({name, copyright}) => (
          <View key={name}>
            <Caption isLeftToRight weight="bold" color="text">
              {name}
            </Caption>
            {copyright && <Caption isLeftToRight>{copyright}</Caption>}
          </View>
        ))}
        <Caption isLeftToRight color="text">
          {license.terms}
        </Caption>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: {direction: 'ltr', gap: spacing.sm},
});
