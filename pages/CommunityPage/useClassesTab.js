import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import {
  selectAppliedArea,
  selectClassesInArea,
} from '../../data/community/selectors';
import {useCore, useStore} from '../../data/store/context';

export function useClassesTab() {
  const {store, community} = useCore();
  const isFocused = useIsFocused();
  const hasClasses = useStore(
    (state) => state.community.classes.items?.length > 0,
  );
  // Null while the picker is closed, otherwise `{locationError}`.
  const [picker, setPicker] = useState(null);
  const [selectedClass, setSelectedClass] = useState(null);

  const locateDevice = useCallback(async () => {
    setPicker(null);
    const locationError = await community.locateDevice();
    if (locationError) {
      setPicker({locationError});
    }
  }, [community]);

  // The system's prompt appears only when there are classes to sort.
  useEffect(() => {
    const {area} = store.getState().community;
    if (hasClasses && isFocused && (area === null || area.kind === 'nearby')) {
      locateDevice();
    }
  }, [hasClasses, isFocused, locateDevice, store]);

  function selectArea(area) {
    setPicker(null);
    community.setArea(area);
  }

  return {
    classes: useStore(selectClassesInArea),
    area: useStore(selectAppliedArea),
    isAwaitingPosition: useStore(
      (state) => state.community.isLocating && !state.community.position,
    ),
    picker: isFocused ? picker : null,
    openPicker: () => setPicker({locationError: null}),
    closePicker: () => setPicker(null),
    locateDevice,
    selectArea,
    selectedClass,
    setSelectedClass,
  };
}
