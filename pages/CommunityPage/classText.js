import {getWeekdayName} from '../../logic/dateFormat';
import {formatNumber} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';

// A coarse position does not justify a finer figure.
const DISTANCE_STEP_METERS = 100;

export const AREA_ICONS = {
  nearby: 'crosshairs-gps',
  city: 'map-marker-outline',
  all: 'map-outline',
};

export function formatArea(area) {
  const key = area.kind === 'nearby' ? 'nearMe' : 'allCities';
  return area.city ?? getTranslation(`community.classes.${key}`);
}

/** 420 → "400 מ׳"; 1230 → "1.2 ק״מ"; 22400 → "22 ק״מ" */
export function formatDistance(distanceMeters) {
  const stepCount = Math.round(distanceMeters / DISTANCE_STEP_METERS);
  const meters = Math.max(1, stepCount) * DISTANCE_STEP_METERS;
  if (meters < 1000) {
    return getTranslation('community.classes.meters', {distance: meters});
  }
  const kilometers = meters / 1000;
  return getTranslation('community.classes.kilometers', {
    distance:
      kilometers < 10 ? kilometers : formatNumber(Math.round(kilometers)),
  });
}

export function formatAddress(item) {
  return [item.city_he, item.venue_he].filter(Boolean).join(' · ');
}

export function formatSchedule(item) {
  return getTranslation('community.classes.schedule', {
    weekday: getWeekdayName(item.weekday),
    time: item.time,
  });
}
