import {DAYS_PER_WEEK} from '../../logic/calendar';
import {HEATMAP_WEEK_COUNT} from '../../logic/heatmap';

// The heatmap is two blocks of week columns. SVG and touch coordinates are not
// mirrored, so the first week is placed at the right edge here.
export const COLUMN_COUNT = Math.ceil(HEATMAP_WEEK_COUNT / 2);
const CELL_PITCH = 12;
const CELL_SIZE = 10;
const CORNER_RADIUS = 2.5;
export const BLOCK_WIDTH = COLUMN_COUNT * CELL_PITCH;
export const BLOCK_HEIGHT = DAYS_PER_WEEK * CELL_PITCH;

export const LEVEL_COLORS = [
  'surfaceVariant',
  'heatmapLevel1',
  'heatmapLevel2',
  'heatmapLevel3',
];

/** Returns the colour token of a `createHeatmapWeeks` day. */
export function getDayColor({level, isHolyDay}) {
  return level === 0 && isHolyDay ? 'accentContainer' : LEVEL_COLORS[level];
}

/** Returns the path data of a day's cell: a rounded square, or a circle on a holy day. */
export function createCellPath(day, weekIndex, weekday) {
  const radius = day.isHolyDay ? CELL_SIZE / 2 : CORNER_RADIUS;
  const side = CELL_SIZE - 2 * radius;
  const margin = (CELL_PITCH - CELL_SIZE) / 2;
  const x = BLOCK_WIDTH - (weekIndex + 1) * CELL_PITCH + margin;
  const y = weekday * CELL_PITCH + margin;
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}h${side}${arc} ${radius} ${radius}v${side}${arc} ${-radius} ${radius}` +
    `h${-side}${arc} ${-radius} ${-radius}v${-side}${arc} ${radius} ${-radius}z`
  );
}

/** Returns the day of `weeks` nearest to a touch on a block that is `width` points wide. */
export function findDayAt(weeks, {locationX, locationY}, width) {
  const pitch = width / COLUMN_COUNT;
  const getNearest = (items, offset) =>
    items[Math.min(Math.max(Math.floor(offset / pitch), 0), items.length - 1)];
  return getNearest(getNearest(weeks, width - locationX), locationY);
}
