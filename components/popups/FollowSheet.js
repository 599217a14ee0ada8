import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {selectBook} from '../../data/catalog/selectors';
import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import Divider from '../layout/Divider';
import {Caption, NameText} from '../text/Text';
import ScheduleRow from '../tracks/ScheduleRow';
import SelfPacedForm from '../tracks/SelfPacedForm';
import UnitPicker from '../tracks/UnitPicker';
import {useSelfPacedForm} from '../tracks/useSelfPacedForm';
import Sheet from './Sheet';

/** Follows and unfollows a book's schedules and its self-paced track, which `startUnitKey` presets. */
export default function FollowSheet({isVisible, ...sheetProps}) {
  return isVisible ? <OpenFollowSheet {...sheetProps} /> : null;
}

function OpenFollowSheet({bookKey, startUnitKey, onClose}) {
  const book = useStore((state) => selectBook(state, bookKey));
  const schedules = useStore((state) => state.catalog.schedules);
  const form = useSelfPacedForm(bookKey, startUnitKey);
  const [pickerBranchKey, setPickerBranchKey] = useState(null);
  const isPickingUnit = pickerBranchKey !== null;

  function selectStartUnit(unitKey) {
    form.setStartUnitKey(unitKey);
    setPickerBranchKey(null);
  }

  return (
    <Sheet
      isVisible
      isList
      testID="follow.sheet"
      title={getTranslation(
        isPickingUnit ? 'tracks.follow.pickerTitle' : 'tracks.follow.title',
      )}
      subtitle={isPickingUnit ? undefined : book?.title_he}
      onClose={onClose}>
      {isPickingUnit ? (
        <UnitPicker
          bookKey={bookKey}
          selectedUnitKey={form.startUnit.key}
          branchKey={pickerBranchKey}
          onOpenBranch={setPickerBranchKey}
          onSelect={selectStartUnit}
          onCancel={() => setPickerBranchKey(null)}
        />
      ) : (
        <>
          {schedules
            .filter((schedule) => schedule.book_key === bookKey)
            .map((schedule) => (
              <View key={schedule.key}>
                <ScheduleRow
                  testID={`follow.schedule.${schedule.key}`}
                  schedule={schedule}
                  onChange={onClose}
                />
                <Divider />
              </View>
            ))}
          <View style={styles.selfPaced}>
            <View>
              <NameText role="heading">
                {getTranslation('tracks.follow.selfPaced')}
              </NameText>
              <Caption>{getTranslation('tracks.follow.selfPacedHint')}</Caption>
            </View>
            <SelfPacedForm
              form={form}
              onPickUnit={() => setPickerBranchKey(bookKey)}
              onDone={onClose}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  selfPaced: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
