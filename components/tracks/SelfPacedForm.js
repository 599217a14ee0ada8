import {StyleSheet, View} from 'react-native';

import {useCore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {UNITS_PER_DAY_OPTIONS} from '../../logic/selfPacedTrack';
import {radii, spacing} from '../../styles/tokens';
import Button from '../buttons/Button';
import SegmentedControl from '../inputs/SegmentedControl';
import ListRow from '../layout/ListRow';
import Skeleton from '../Skeleton';
import ErrorText from '../text/ErrorText';
import {Caption} from '../text/Text';
import {useThemedStyles} from '../theme';

/** `form` is the result of `useSelfPacedForm`. `onDone` runs after saving or unfollowing. */
export default function SelfPacedForm({form, onPickUnit, onDone}) {
  const {snackbar} = useCore();
  const styles = useThemedStyles(createStyles);

  function saveTrack() {
    form.save();
    snackbar.show({
      message: getTranslation(
        form.follow ? 'tracks.follow.saved' : 'tracks.follow.started',
      ),
    });
    onDone();
  }

  function unfollowTrack() {
    form.unfollow();
    onDone();
  }

  if (!form.isLoaded && !form.error) {
    return <Skeleton height={200} />;
  }
  if (!form.isLoaded || !form.startUnit) {
    return (
      <>
        <ErrorText>{getTranslation('tracks.follow.loadFailed')}</ErrorText>
        <Button
          variant="tonal"
          icon="refresh"
          label={getTranslation('common.retry')}
          onPress={form.retryLoad}
        />
      </>
    );
  }
  const paceLabel = getTranslation('tracks.follow.pace');

  return (
    <>
      <ListRow
        testID="follow.selfPaced.startUnit"
        isName
        icon="flag-outline"
        title={form.startUnit.title}
        subtitle={getTranslation('tracks.follow.startUnit')}
        onPress={onPickUnit}
        style={styles.startUnit}
      />
      <View style={styles.pace}>
        <Caption weight="semiBold">{paceLabel}</Caption>
        <SegmentedControl
          testID="follow.selfPaced.pace"
          label={paceLabel}
          options={UNITS_PER_DAY_OPTIONS.map((count) => ({
            value: count,
            label: getTranslation('tracks.follow.paceOption', {count}),
          }))}
          value={form.unitsPerDay}
          onChange={form.setUnitsPerDay}
        />
      </View>
      <Button
        testID="follow.selfPaced.save"
        label={getTranslation(
          form.follow ? 'tracks.follow.save' : 'tracks.follow.start',
        )}
        onPress={saveTrack}
      />
      {form.follow && (
        <Button
          testID="follow.selfPaced.unfollow"
          variant="dangerText"
          label={getTranslation('tracks.follow.stop')}
          onPress={unfollowTrack}
        />
      )}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    startUnit: {
      paddingVertical: 0,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
    },
    pace: {gap: spacing.xs},
  });
