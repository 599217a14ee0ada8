import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';

import {ViewStoreContext, useCore} from '../data/store/context';
import {createPausableStore} from '../data/store/pausableStore';

/**
 * A visited tab stays mounted. While it is hidden, store changes do not render
 * its `children`; they catch up before it is shown again.
 */
export default function PauseWhileHidden({children}) {
  const {store} = useCore();
  const isFocused = useIsFocused();
  const [pausableStore] = useState(() => createPausableStore(store));

  useLayoutEffect(
    () => (isFocused ? pausableStore.resume() : undefined),
    [isFocused, pausableStore],
  );

  return <ViewStoreContext value={pausableStore}>{children}</ViewStoreContext>;
}
