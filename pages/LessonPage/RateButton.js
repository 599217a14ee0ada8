import {useState} from 'react';

import Chip from '../../components/buttons/Chip';
import OptionSheet from '../../components/popups/OptionSheet';
import {useCore, useStore} from '../../data/store/context';
import {isolateLeftToRight} from '../../logic/format';
import {PLAYBACK_RATES} from '../../logic/listening';
import {getTranslation} from '../../logic/localization/localization';

function formatOption(rate) {
  const text = isolateLeftToRight(`${rate}×`);
  return rate === 1
    ? `${text} · ${getTranslation('lesson.rate.normal')}`
    : text;
}

export default function RateButton() {
  const {playback} = useCore();
  const currentRate = useStore((state) => state.settings.playbackRate);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Chip
        testID="lesson.rate"
        label={`${currentRate}×`}
        aria-label={getTranslation('lesson.rate.label', {rate: currentRate})}
        isLeftToRight
        maxFontSizeMultiplier={1.3}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        testID="lesson.rateSheet"
        title={getTranslation('lesson.rate.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={PLAYBACK_RATES.map((rate) => ({
          key: rate,
          title: formatOption(rate),
          label: getTranslation('lesson.rate.option', {rate}),
          isSelected: rate === currentRate,
          onSelect: () => playback.setRate(rate),
        }))}
      />
    </>
  );
}
