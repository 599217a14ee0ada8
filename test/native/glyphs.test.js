import glyphs from '../../assets/glyphs.json';
import {findUsedGlyphs} from '../../dev/release/glyphs';

test('assets/glyphs.json has every icon in use (if not, run "npm run generate:glyphs")', () => {
  expect(glyphs).toMatchObject(findUsedGlyphs());
});

test('icons are found in props and in object values', () => {
  expect(Object.keys(findUsedGlyphs())).toEqual(
    expect.arrayContaining(['chevron-left', 'white-balance-sunny']),
  );
});
