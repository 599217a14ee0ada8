import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {useCore, useStore} from '../../data/store/context';
import {selectScheduleUnit} from '../../data/tracks/selectors';
import {selectScheduleDate} from '../../data/device/selectors';
import {getTranslation} from '../../logic/localization/localization';
import {getScheduleFollowId} from '../../logic/tracks';
import {spacing} from '../../styles/tokens';
import Chip from '../buttons/Chip';
import ListRow from '../layout/ListRow';
import {Caption} from '../text/Text';

/** A schedule with today's unit and a button that follows or unfollows it. `onChange` runs after either. */
export default function ScheduleRow({schedule, onChange, testID}) {
  const {tracks, snackbar} = useCore();
  const followId = getScheduleFollowId(schedule.key);
  const isFollowed = useStore(
    (state) => state.records.follows.get(followId)?.active === true,
  );
  const unit = useStore((state) => selectScheduleUnit(state, schedule));
  const today = useStore(selectScheduleDate);
  const refreshCount = useStore((state) => state.catalog.refreshCount);
  const name = schedule.name_he;

  useEffect(() => {
    // Without the unit, the row shows only the description.
    tracks.loadScheduleUnit(schedule).catch(() => {});
  }, [tracks, schedule, today, refreshCount]);

  function toggleFollow() {
    if (isFollowed) {
      tracks.unfollow(followId);
    } else {
      tracks.followSchedule(schedule.key);
      snackbar.show({message: getTranslation('tracks.follow.joined', {name})});
    }
    onChange?.();
  }

  const action = isFollowed ? 'leave' : 'join';

  return (
    <View>
      <ListRow
        isName
        icon={isFollowed ? 'check-circle' : undefined}
        title={name}
        subtitle={
          unit && getTranslation('tracks.follow.todayUnit', {unit: unit.title})
        }
        detailElement={
          <Chip
            testID={testID}
            icon={isFollowed ? undefined : 'plus'}
            variant={isFollowed ? 'dangerText' : 'tonal'}
            label={getTranslation(`tracks.follow.${action}`)}
            aria-label={getTranslation(`tracks.follow.${action}Label`, {name})}
            onPress={toggleFollow}
          />
        }
      />
      <Caption style={styles.description}>{schedule.description_he}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  description: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
