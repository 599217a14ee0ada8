import Sheet from '../../components/popups/Sheet';
import {useShareText} from '../../components/useShareText';
import {selectProgressByBranchKey} from '../../data/achievements/selectors';
import {selectCompletionsByUnitKey} from '../../data/completions/selectors';
import {useCore, useStore} from '../../data/store/context';
import {listUnitKeys} from '../../logic/bookRows';
import {getTranslation} from '../../logic/localization/localization';
import {formatBookCount, getMilestoneTexts} from '../../logic/progressText';
import ActionRows from './ActionRows';
import Legend from './Legend';

const createAction = (name, icon, run) => ({
  name,
  icon,
  title: getTranslation(`book.branchActions.${name}`),
  subtitle: getTranslation(`book.branchActions.${name}Hint`, {
    defaultValue: '',
  }),
  run,
});

function createJumpAction(name, icon, unit, content) {
  return (
    unit && {
      name,
      icon,
      title: getTranslation(`book.jump.${name}`),
      subtitle: unit.title,
      run: () => content.jumpTo(unit),
    }
  );
}

/** The actions of a branch. The book's root also has the jumps and the legend. */
export default function BranchActionsSheet({book, branch, content, onClose}) {
  const {completions} = useCore();
  const shareText = useShareText();
  const progress = useStore(selectProgressByBranchKey).get(branch.key);
  const completionsByUnitKey = useStore(selectCompletionsByUnitKey);
  if (!progress) {
    // An editor unlisted the branch while the sheet was open.
    return null;
  }
  const isRoot = branch.parent_key === null;
  const unitKeys = listUnitKeys(
    content.tree,
    branch.first_seq,
    branch.first_seq + branch.leaf_count - 1,
  );
  const hasBulkMark = unitKeys.some((key) =>
    completionsByUnitKey.get(key)?.some(({study_date}) => study_date === null),
  );

  const actions = [
    isRoot &&
      createJumpAction(
        'today',
        'calendar-today',
        content.todayUnits[0],
        content,
      ),
    isRoot && createJumpAction('next', 'target', content.nextUnit, content),
    !progress.isCompleted &&
      createAction('markAll', 'check-all', () =>
        completions.markBulk(unitKeys),
      ),
    createAction('markRange', 'select-drag', () =>
      content.startRangeIn(branch),
    ),
    hasBulkMark &&
      createAction('unmarkAll', 'close-circle-outline', () =>
        completions.unmarkBulk(unitKeys),
      ),
    content.leavesByBranchKey[branch.key].length > 0 &&
      createAction('download', 'download-outline', () =>
        content.setSheet({type: 'download', branch}),
      ),
    progress.isCompleted &&
      createAction('shareSiyum', 'share-variant-outline', () =>
        shareText(getMilestoneTexts({book, branch}).shareContent),
      ),
  ];

  return (
    <Sheet
      testID="book.branchSheet"
      isVisible
      isList
      title={branch.label_he}
      subtitle={formatBookCount({book, ...progress})}
      onClose={onClose}>
      <ActionRows actions={actions} onClose={onClose} />
      {isRoot && <Legend />}
    </Sheet>
  );
}
