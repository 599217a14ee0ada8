import {createSelector} from 'reselect';

import {filterActiveDedications} from '../../logic/donation';

/** Filtered on the device, so a cached dedication also expires offline. */
export const selectVisibleDedications = createSelector(
  [
    (state) => state.settings.showDedications,
    (state) => state.dedications.dedications.items,
    (state) => state.device.israelDate,
  ],
  (isShown, dedications, israelDate) =>
    isShown && dedications
      ? filterActiveDedications(dedications, israelDate)
      : [],
);
