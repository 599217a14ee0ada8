import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import IconButton from '../buttons/IconButton';
import {Heading, PageTitle} from '../text/Text';

export default function PageHeader({title, hasBackButton, action}) {
  const navigation = useNavigation();
  const Title = hasBackButton ? Heading : PageTitle;

  return (
    <View style={[styles.header, hasBackButton && styles.compact]}>
      {hasBackButton && (
        <IconButton
          testID="page.back"
          icon="arrow-right"
          label={getTranslation('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.title}>
        {title ? <Title numberOfLines={2}>{title}</Title> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  compact: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: {flex: 1},
});
