import {isTractate} from './bookRows';
import {formatDayCount} from './dateFormat';
import {formatNumber} from './format';
import {getTranslation} from './localization/localization';

/** "17 מתוך 33" */
export function formatFraction(count, total) {
  return getTranslation('progress.fraction', {
    part: formatNumber(count),
    total: formatNumber(total),
  });
}

/** "842 מתוך 2,711 דפים" */
export function formatBookCount({book, completedCount, unitCount}) {
  return `${formatFraction(completedCount, unitCount)} ${book.unit_plural_he}`;
}

/** The condition of an achievement, such as "לימוד 7 ימים ברציפות". */
export function formatAchievementGoal({rule, threshold}) {
  return getTranslation(`progress.achievements.goals.${rule}`, {
    count: threshold,
    number: formatNumber(threshold),
    days: formatDayCount(threshold),
  });
}

/** The name of a finished branch: "מסכת תמורה", or "הלכות דעות (משנה תורה לרמב״ם)". */
function formatSiyumName(book, branch) {
  const name = isTractate(branch)
    ? getTranslation('progress.celebration.tractate', {name: branch.label_he})
    : branch.label_he;
  return branch.parent_key === null
    ? book.title_he
    : `${name} (${book.title_he})`;
}

/**
 * Returns the title, message and share content of an earned `achievement`, or
 * of a finished `branch` of `book`.
 */
export function getMilestoneTexts({achievement, book, branch}) {
  const scope = `progress.celebration.${achievement ? 'achievement' : 'siyum'}`;
  const values = achievement
    ? {name: achievement.title_he, goal: formatAchievementGoal(achievement)}
    : {name: formatSiyumName(book, branch)};
  return {
    title: getTranslation(`${scope}.title`),
    message: getTranslation(`${scope}.message`, values),
    shareContent: {
      title: getTranslation('common.appName'),
      message: getTranslation(`${scope}.share`, values),
    },
  };
}
