import {readProjectFile} from './projectFiles';

test('P7: a drag on iOS is mirrored in a right-to-left layout, like a tap', () => {
  const source = readProjectFile(
    'node_modules/@react-native-community/slider/ios/RNCSliderComponentView.mm',
  );

  expect(source).toMatch(
    /\(float\)calculateSliderValueFromLocation[^}]*RightToLeft\) \{\s+percentage = 1\.0 - percentage;/,
  );
});
