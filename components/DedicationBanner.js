import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {selectVisibleDedications} from '../data/dedications/selectors';
import {useCore, useStore} from '../data/store/context';
import {getTranslation} from '../logic/localization/localization';
import Touchable from './buttons/Touchable';
import DedicationCard, {formatDedication} from './DedicationCard';

export const ROTATION_INTERVAL_MS = 8_000;

export default function DedicationBanner() {
  const dedications = useStore(selectVisibleDedications);

  if (dedications.length > 1) {
    return <RotatingBanner dedications={dedications} />;
  }
  return dedications.length === 1 ? (
    <DedicationCard testID="dedication.banner" dedication={dedications[0]} />
  ) : null;
}

/** Rotates on a timer until the learner taps it, and from then on by tap. */
function RotatingBanner({dedications}) {
  const {clock} = useCore().services;
  // The clock selects the first one, so that short visits see each name equally often.
  const [step, setStep] = useState(() => Math.floor(clock.now() / 1000));
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const dedication = dedications[step % dedications.length];
  const longestDedication = dedications.reduce((longest, item) =>
    formatDedication(item).length > formatDedication(longest).length
      ? item
      : longest,
  );

  useEffect(() => {
    if (isPaused) {
      return undefined;
    }
    const timer = setTimeout(() => setStep(step + 1), ROTATION_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isPaused, step]);

  function showNextDedication() {
    setIsPaused(true);
    setStep(step + 1);
  }

  return (
    <Touchable
      aria-label={formatDedication(dedication)}
      accessibilityHint={getTranslation('donate.banner.next')}
      onPress={showNextDedication}
      style={styles.row}>
      <DedicationCard
        aria-hidden
        dedication={longestDedication}
        style={styles.spacer}
      />
      <DedicationCard
        testID="dedication.banner"
        dedication={dedication}
        style={styles.card}
      />
    </Touchable>
  );
}

// An invisible copy of the longest card takes no width and sets the row's height,
// so rotating never moves the page.
const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  spacer: {width: '100%', marginHorizontal: '-50%', opacity: 0},
  card: {width: '100%'},
});
