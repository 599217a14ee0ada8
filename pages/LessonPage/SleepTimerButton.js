import {useState} from 'react';
import {StyleSheet} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/Icon';
import OptionSheet from '../../components/popups/OptionSheet';
import {Caption} from '../../components/text/Text';
import {useCore, useStore} from '../../data/store/context';
import {formatDuration} from '../../logic/format';
import {SLEEP_TIMER_MINUTES} from '../../logic/listening';
import {getTranslation} from '../../logic/localization/localization';
import {MIN_TOUCH_SIZE} from '../../styles/tokens';

function selectOptionKey({playback: {sleepTimer}}) {
  return sleepTimer ? (sleepTimer.minutes ?? 'endOfLesson') : 'off';
}

function selectRemainingMinutes({playback: {sleepTimer}}) {
  return Math.ceil((sleepTimer?.remainingSeconds ?? 0) / 60);
}

export default function SleepTimerButton() {
  const {sleepTimer} = useCore().playback;
  const selectedKey = useStore(selectOptionKey);
  const remainingMinutes = useStore(selectRemainingMinutes);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isActive = selectedKey !== 'off';
  const title = getTranslation('lesson.sleepTimer.title');
  const remaining = remainingMinutes
    ? formatDuration(remainingMinutes * 60)
    : getTranslation('lesson.sleepTimer.endOfLessonShort');
  const options = [
    {
      key: 'off',
      title: getTranslation('lesson.sleepTimer.off'),
      onSelect: sleepTimer.clear,
    },
    {
      key: 'endOfLesson',
      title: getTranslation('lesson.sleepTimer.endOfLesson'),
      onSelect: sleepTimer.setEndOfLesson,
    },
    ...SLEEP_TIMER_MINUTES.map((minutes) => ({
      key: minutes,
      title: formatDuration(minutes * 60),
      onSelect: () => sleepTimer.setMinutes(minutes),
    })),
  ];

  return (
    <>
      <Touchable
        testID="lesson.sleepTimer"
        aria-label={
          isActive
            ? getTranslation('lesson.sleepTimer.activeLabel', {remaining})
            : title
        }
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}>
        <Icon
          name={isActive ? 'timer' : 'timer-outline'}
          size={26}
          color={isActive ? 'primary' : 'textSecondary'}
        />
        {isActive && (
          <Caption weight="bold" color="primary" maxFontSizeMultiplier={1.2}>
            {remaining}
          </Caption>
        )}
      </Touchable>
      <OptionSheet
        testID="lesson.sleepTimerSheet"
        title={title}
        subtitle={getTranslation('lesson.sleepTimer.subtitle')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={options.map((option) => ({
          ...option,
          isSelected: option.key === selectedKey,
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
