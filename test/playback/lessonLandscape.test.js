import {screen} from '@testing-library/react-native';
import {Dimensions, ScrollView} from 'react-native';

import {pressButton} from '../support/renderApp';
import {createPlayingCore} from './playbackSupport';
import {renderLesson} from './viewSupport';

function findScrollViewAncestors({parent}) {
  if (!parent) {
    return [];
  }
  const ancestors = findScrollViewAncestors(parent);
  return parent.type === ScrollView ? [parent, ...ancestors] : ancestors;
}

test('in landscape, no scroll view takes the tap that adds a typed bookmark', async () => {
  Dimensions.set({window: {width: 844, height: 390, scale: 3, fontScale: 1}});
  await renderLesson(await createPlayingCore(30));

  await pressButton('lesson.bookmarks');

  const scrollViews = findScrollViewAncestors(
    screen.getByTestId('bookmark.add'),
  );
  expect(scrollViews.map(({props}) => props.keyboardShouldPersistTaps)).toEqual(
    ['handled', 'handled'],
  );
});
