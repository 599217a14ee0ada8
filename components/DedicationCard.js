import {getTranslation} from '../logic/localization/localization';
import AccentNote from './AccentNote';
import {Caption} from './text/Text';

export const DEDICATION_ICONS = {
  soul: 'candle',
  healing: 'heart-pulse',
  success: 'sprout-outline',
};

export function formatDedication({type, name_text: name}) {
  return `${getTranslation(`donate.banner.${type}`)} ${name}`;
}

/** A dedication as learners see it: on Today, and in the donor's preview. */
export default function DedicationCard({dedication, ...noteProps}) {
  return (
    <AccentNote icon={DEDICATION_ICONS[dedication.type]} {...noteProps}>
      {getTranslation(`donate.banner.${dedication.type}`)}{' '}
      <Caption color="accent" weight="bold">
        {dedication.name_text}
      </Caption>
    </AccentNote>
  );
}
