import {memo} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {RadioGroup} from 'react-native-radio-buttons-group';

import {DEDICATION_ICONS} from '../../components/DedicationCard';
import Icon from '../../components/Icon';
import {Caption} from '../../components/text/Text';
import {useThemedStyles} from '../../components/theme';
import {DEDICATION_TYPES} from '../../logic/donation';
import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';

function DedicationTypePicker({control}) {
  const styles = useThemedStyles(createStyles);
  const {field} = useController({control, name: 'type'});

  function createRadioButton(type) {
    const isSelected = type === field.value;
    const color = isSelected ? 'primary' : 'textSecondary';
    const label = getTranslation(`donate.types.${type}`);
    return {
      id: type,
      testID: `donate.type.${type}`,
      accessibilityLabel: label,
      layout: 'column',
      // The card's border replaces the library's circle.
      size: 0,
      borderSize: 0,
      containerStyle: [styles.card, isSelected && styles.selectedCard],
      label: (
        <View style={styles.content}>
          <Icon name={DEDICATION_ICONS[type]} size={28} color={color} />
          <Caption
            isCentered
            color={color}
            weight={isSelected ? 'bold' : 'semiBold'}
            maxFontSizeMultiplier={1.5}>
            {label}
          </Caption>
        </View>
      ),
    };
  }

  return (
    <RadioGroup
      accessibilityLabel={getTranslation('donate.typeLabel')}
      layout="row"
      radioButtons={DEDICATION_TYPES.map(createRadioButton)}
      selectedId={field.value}
      onPress={field.onChange}
      containerStyle={styles.group}
    />
  );
}

export default memo(DedicationTypePicker);

const createStyles = (colors) =>
  StyleSheet.create({
    group: {alignItems: 'stretch', gap: spacing.sm},
    card: {
      flex: 1,
      marginHorizontal: 0,
      marginVertical: 0,
      paddingVertical: spacing.md,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    selectedCard: {borderColor: colors.primary},
    content: {
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
    },
  });
