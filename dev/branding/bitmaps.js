const fs = require('node:fs');
const path = require('node:path');
const {COLORS, SHAPES, TEXT_LINES} = require('./logo');

const ASSET_CATALOG = 'ios/Keviut/Images.xcassets';
const LAUNCH_LOGO_POINTS = 240;
const LAUNCH_TEXT_COLORS = {
  light: {title: '#14292A', subtitle: '#526666'},
  dark: {title: '#E8F1EE', subtitle: '#9DB4B0'},
};

function createPath({color, path: pathData, strokeWidth}) {
  return strokeWidth
    ? `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`
    : `<path d="${pathData}" fill="${color}"/>`;
}

function createLogo(scale, centerY = 50) {
  const paths = [...SHAPES, TEXT_LINES].map(createPath).join('');
  return `<g transform="translate(50 ${centerY}) scale(${scale}) translate(-50 -50)">${paths}</g>`;
}

function createFontFace(name) {
  const file = path.join(__dirname, `../../assets/fonts/${name}.ttf`);
  const data = fs.readFileSync(file, 'base64');
  return `@font-face {font-family: "${name}"; src: url(data:font/ttf;base64,${data})}`;
}

function createWordmark(baselineY, colors) {
  return `<style>${createFontFace('FrankRuhlLibre-Bold')}${createFontFace('Assistant-SemiBold')}</style>
    <text x="50" y="${baselineY}" text-anchor="middle" font-family="FrankRuhlLibre-Bold" font-size="17" fill="${colors.title}">קביעות</text>
    <text x="50" y="${baselineY + 11}" text-anchor="middle" font-family="Assistant-SemiBold" font-size="6.5" fill="${colors.subtitle}">לימוד תורה יומי</text>`;
}

function createSvg(...elements) {
  return `<svg viewBox="0 0 100 100">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${COLORS.backgroundTop}"/>
      <stop offset="1" stop-color="${COLORS.backgroundBottom}"/>
    </linearGradient>
    ${elements.join('')}
  </svg>`;
}

const square = '<rect width="100" height="100" fill="url(#background)"/>';
const iconSvg = createSvg(square, createLogo(0.86));

const launchLogos = Object.entries(LAUNCH_TEXT_COLORS).flatMap(
  ([theme, colors]) =>
    [2, 3].map((scale) => ({
      file: `${ASSET_CATALOG}/LaunchLogo.imageset/${theme}@${scale}x.png`,
      size: LAUNCH_LOGO_POINTS * scale,
      isTransparent: true,
      svg: createSvg(
        '<circle cx="50" cy="32" r="29" fill="url(#background)"/>',
        createLogo(0.44, 31),
        createWordmark(81, colors),
      ),
    })),
);

/** Every square PNG, with its size in pixels and its SVG source. */
module.exports = [
  {
    file: `${ASSET_CATALOG}/AppIcon.appiconset/icon.png`,
    size: 1024,
    svg: iconSvg,
  },
  {file: 'assets/images/icon.png', size: 264, svg: iconSvg},
  {
    file: 'assets/images/artwork.png',
    size: 600,
    svg: createSvg(
      square,
      createLogo(0.56, 35),
      createWordmark(77, {title: COLORS.page, subtitle: COLORS.sun}),
    ),
  },
  ...launchLogos,
];
