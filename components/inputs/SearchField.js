import {StyleSheet} from 'react-native';

import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import IconButton from '../buttons/IconButton';
import Icon from '../Icon';
import InputBox from './InputBox';

const MAX_QUERY_LENGTH = 100;

export default function SearchField({
  label,
  value,
  onChangeText,
  ...inputProps
}) {
  const clearButton = value !== '' && (
    <IconButton
      icon="close"
      iconSize={20}
      color="textSecondary"
      label={getTranslation('common.clear')}
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <InputBox
      role="searchbox"
      isBorderSubtle
      aria-label={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      startElement={<Icon name="magnify" color="textSecondary" />}
      endElement={clearButton}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {marginEnd: -spacing.sm},
});
