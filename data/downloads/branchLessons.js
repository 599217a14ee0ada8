import {createUnit, getBookKey} from '../../logic/units';
import {selectLesson} from '../catalog/selectors';

/**
 * Returns the branch's title and `{unit, lesson}` for each published lesson of
 * its listed descendants, in the chosen edition. Rejects with an ApiError when
 * they are neither cached nor fetchable.
 */
export async function loadBranchLessons({store, catalog, tracks}, branchKey) {
  const bookKey = getBookKey(branchKey);
  await catalog.loadBook(bookKey);
  const {outlines, leavesByBranchKey} = store.getState().catalog;
  const branches = outlines[bookKey].filter(
    ({key}) => key === branchKey || key.startsWith(`${branchKey}/`),
  );
  const leafBranches = branches.filter(
    (branch) => branch.is_listed && leavesByBranchKey[branch.key].length > 0,
  );
  await Promise.all(leafBranches.map(({key}) => catalog.getBranchLessons(key)));

  const edition = tracks.getEdition(bookKey);
  const entries = leafBranches
    .flatMap((branch) =>
      leavesByBranchKey[branch.key].map((leaf) => ({
        unit: createUnit(branch, leaf),
        lesson: selectLesson(store.getState(), leaf.key, edition),
      })),
    )
    .filter(({lesson}) => lesson);
  return {title: branches[0]?.label_he, entries};
}
