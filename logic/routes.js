/** Each tab's stack; the first page is its root. Lesson opens above the tabs. */
export const PAGE_NAMES_BY_TAB = {
  TodayTab: ['Today'],
  LibraryTab: ['Library', 'Book'],
  ProgressTab: ['Progress'],
  CommunityTab: ['Community'],
  MoreTab: [
    'More',
    'Downloads',
    'Bookmarks',
    'Donate',
    'DonationResult',
    'Settings',
    'Privacy',
    'About',
    'SignIn',
    'SignInCode',
  ],
};

function findTabName(pageName) {
  return Object.keys(PAGE_NAMES_BY_TAB).find((name) =>
    PAGE_NAMES_BY_TAB[name].includes(pageName),
  );
}

/** Arguments of React Navigation's `navigate` that open `pageName` from `currentPageName`. */
export function getNavigateArguments(pageName, params, currentPageName) {
  const tabName = findTabName(pageName);
  // The nested form renders every navigator twice, so it is only for a change of tab.
  if (tabName === undefined || tabName === findTabName(currentPageName)) {
    return [pageName, params, {pop: true}];
  }
  const isTabRoot = PAGE_NAMES_BY_TAB[tabName][0] === pageName;
  // `initial: false` keeps the tab's root beneath the page, so that back returns to it.
  const pageRoute = {screen: pageName, params, pop: true, initial: isTabRoot};
  return ['Tabs', {screen: tabName, params: pageRoute}, {pop: true}];
}

/** Returns `{pageName, params}` for a link that the app handles, or null. */
export function parseDeepLink(url) {
  if (/^keviut:\/\/donation\b/.test(url)) {
    return {pageName: 'DonationResult'};
  }
  const unitKey = url.match(
    /^keviut:\/\/learn\/([\w/-]+?)\/?(?:[?#].*)?$/,
  )?.[1];
  return unitKey ? {pageName: 'Lesson', params: {unitKey}} : null;
}
