import BranchDownloadSheet from '../../components/downloads/BranchDownloadSheet';
import FollowSheet from '../../components/popups/FollowSheet';
import MarkDateSheet from '../../components/popups/MarkDateSheet';
import BranchActionsSheet from './BranchActionsSheet';
import UnitActionsSheet from './UnitActionsSheet';

/** Shows the one sheet that `content.sheet` names. */
export default function BookSheets({book, content}) {
  const {sheet, setSheet} = content;
  // A sheet that was replaced must not close its successor.
  const closeSheet = () =>
    setSheet((current) => (current === sheet ? null : current));

  switch (sheet?.type) {
    case 'branch':
      return (
        <BranchActionsSheet
          book={book}
          branch={sheet.branch}
          content={content}
          onClose={closeSheet}
        />
      );
    case 'unit':
      return (
        <UnitActionsSheet
          unit={sheet.unit}
          content={content}
          onClose={closeSheet}
        />
      );
    case 'follow':
      return (
        <FollowSheet
          isVisible
          bookKey={book.key}
          startUnitKey={sheet.unit?.key}
          onClose={closeSheet}
        />
      );
    case 'markDate':
      return (
        <MarkDateSheet
          isVisible
          unitKey={sheet.unit.key}
          onClose={closeSheet}
        />
      );
    case 'download':
      return (
        <BranchDownloadSheet
          isVisible
          branchKey={sheet.branch.key}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
