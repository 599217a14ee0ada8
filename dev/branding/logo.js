/**
 * The logo: a sun with one ray for each day of the week, rising from an open
 * book. Shapes are SVG path data in a 100 × 100 box, which Android's vector
 * drawables also accept.
 */

const COLORS = {
  backgroundTop: '#0F7F76',
  backgroundBottom: '#0A4541',
  sun: '#EBC077',
  page: '#FBF1DC',
  cover: '#93C9BE',
};

const SUN_CENTER = {x: 50, y: 47};
const RAY_COUNT = 7;
const RAY_STEP_DEGREES = 24;

function getSunPoint(degrees, radius) {
  const radians = (degrees * Math.PI) / 180;
  const x = SUN_CENTER.x + radius * Math.sin(radians);
  const y = SUN_CENTER.y - radius * Math.cos(radians);
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

function createRayPath(_, index) {
  const degrees = (index - (RAY_COUNT - 1) / 2) * RAY_STEP_DEGREES;
  const outerRadius = index % 2 === 0 ? 31.5 : 35;
  return `M${getSunPoint(degrees, 24)} L${getSunPoint(degrees, outerRadius)}`;
}

const SHAPES = [
  {
    color: COLORS.sun,
    strokeWidth: 3.6,
    path: Array.from({length: RAY_COUNT}, createRayPath).join(' '),
  },
  {
    color: COLORS.sun,
    path: 'M33.2,43.6 A17.14,17.14 0 0 1 66.8,43.6 C60.5,44.6 54.6,47 50,50.8 C45.4,47 39.5,44.6 33.2,43.6 Z',
  },
  {
    color: COLORS.page,
    path: 'M48.6,54.4 C41,47.6 29,45.6 17.6,47.2 Q16,47.5 16,49.2 L16,72.6 Q16,74.6 18,74.4 C29,73 41,75 48.6,81 Z M51.4,54.4 C59,47.6 71,45.6 82.4,47.2 Q84,47.5 84,49.2 L84,72.6 Q84,74.6 82,74.4 C71,73 59,75 51.4,81 Z',
  },
  {
    color: COLORS.cover,
    strokeWidth: 3,
    path: 'M11,54 L11,77 Q11,80.2 14.2,79.7 C27,77.6 39,78.8 47,85 Q50,87 53,85 C61,78.8 73,77.6 85.8,79.7 Q89,80.2 89,77 L89,54',
  },
];

// Lines of text on the pages. Single-colour icons omit them.
const TEXT_LINES = {
  color: COLORS.cover,
  strokeWidth: 1.7,
  path: [0, 6.2, 12.4]
    .map(
      (offset) =>
        `M22.5,${54.2 + offset} q11,-0.6 20,4.2 M77.5,${54.2 + offset} q-11,-0.6 -20,4.2`,
    )
    .join(' '),
};

module.exports = {COLORS, SHAPES, TEXT_LINES};
