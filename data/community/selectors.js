import {createSelector} from 'reselect';

import {
  isHttpsUrl,
  listCities,
  sortClassesByDistance,
} from '../../logic/community';

export const NEARBY_AREA = {kind: 'nearby'};
export const UNFILTERED_AREA = {kind: 'all'};

const selectClasses = (state) => state.community.classes.items;

/** The area that the list reflects, which is not `nearby` after a failure to locate. */
export function selectAppliedArea({community: {area, position, isLocating}}) {
  if (isLocating) {
    return NEARBY_AREA;
  }
  const isPositionMissing = area?.kind === 'nearby' && position === null;
  return area === null || isPositionMissing ? UNFILTERED_AREA : area;
}

/** Without a position or a city, every class in the server's order. */
export const selectClassesInArea = createSelector(
  [selectClasses, selectAppliedArea, (state) => state.community.position],
  (classes, area, position) => {
    if (classes && area.kind === 'nearby' && position) {
      return sortClassesByDistance(classes, position);
    }
    if (classes && area.kind === 'city') {
      return classes.filter((item) => item.city_he === area.city);
    }
    return classes;
  },
);

export const selectCities = createSelector([selectClasses], (classes) =>
  listCities(classes ?? []),
);

export const selectGroupLinks = createSelector(
  [(state) => state.community.groupLinks.items],
  (links) => links && links.filter((link) => isHttpsUrl(link.url)),
);
