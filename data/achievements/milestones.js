import {getBookKey, getParentKey} from '../../logic/units';
import {selectBook} from '../catalog/selectors';
import {selectAchievements, selectProgressByBranchKey} from './selectors';

/**
 * @typedef {{id: string, achievement: object} | {id: string, book: object, branch: object}} Milestone
 */

function listCompletedBranches(stateBefore, stateAfter, addedCompletions) {
  const isCompleted = (state, branchKey) =>
    selectProgressByBranchKey(state).get(branchKey)?.isCompleted;
  // A bulk mark records study that was finished earlier, so it is not a siyum.
  const branchKeys = addedCompletions
    .filter((completion) => completion.study_date !== null)
    .map((completion) => getParentKey(completion.unit_key));
  return [...new Set(branchKeys)]
    .filter(
      (key) => isCompleted(stateAfter, key) && !isCompleted(stateBefore, key),
    )
    .map((key) => ({
      id: `branch:${key}`,
      book: selectBook(stateAfter, getBookKey(key)),
      branch: stateAfter.catalog.outlines[getBookKey(key)].find(
        (branch) => branch.key === key,
      ),
    }));
}

function listEarnedAchievements(stateBefore, stateAfter) {
  const achievementsBefore = selectAchievements(stateBefore);
  return selectAchievements(stateAfter)
    .filter(
      ({isEarned}, index) => isEarned && !achievementsBefore[index].isEarned,
    )
    .map((achievement) => ({
      id: `achievement:${achievement.code}`,
      achievement,
    }));
}

/**
 * Returns what `addedCompletions` reached, most significant first. The two
 * states must differ only in their completions.
 *
 * @returns {Milestone[]}
 */
export function listReachedMilestones(
  stateBefore,
  stateAfter,
  addedCompletions,
) {
  const achievements = listEarnedAchievements(
    stateBefore,
    stateAfter,
  ).reverse();
  const isBookDone = ({achievement}) => achievement.rule === 'book_done';
  return [
    ...achievements.filter(isBookDone),
    ...listCompletedBranches(stateBefore, stateAfter, addedCompletions),
    ...achievements.filter((milestone) => !isBookDone(milestone)),
  ];
}
