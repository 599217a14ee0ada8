import IconButton from '../../components/buttons/IconButton';
import Page from '../../components/layout/Page';
import {getTranslation} from '../../logic/localization/localization';
import BookSheets from './BookSheets';
import BookSummary from './BookSummary';
import RangeBar from './RangeBar';
import UnitList from './UnitList';
import {useBookContent} from './useBookContent';

/** The page of a book whose units are loaded. */
export default function BookContent({book, branchKey}) {
  const content = useBookContent(book.key, branchKey);
  const {anchor, range, tree, todayUnits, nextUnit} = content;
  const jumpUnit = todayUnits[0] ?? nextUnit;

  const headerAction = (
    <>
      {jumpUnit && (
        <IconButton
          testID="book.jump"
          icon={todayUnits.length > 0 ? 'calendar-today' : 'target'}
          label={getTranslation(
            todayUnits.length > 0 ? 'book.jump.today' : 'book.jump.next',
          )}
          onPress={() => content.jumpTo(jumpUnit)}
        />
      )}
      <IconButton
        testID="book.options"
        icon="dots-vertical"
        label={getTranslation('book.options', {name: book.title_he})}
        onPress={() => content.showBranchActions(content.outline[0])}
      />
    </>
  );

  return (
    <Page
      testID="book"
      hasBackButton
      title={book.title_he}
      headerAction={headerAction}
      isScrollable={false}>
      {range.isActive && <RangeBar range={range} tree={tree} />}
      <UnitList
        // A jump opens the list again at its new anchor.
        key={anchor.jumpCount}
        content={content}
        header={
          <BookSummary
            book={book}
            follows={content.follows}
            tracks={content.shownTracks}
            onChooseTrack={() => content.setSheet({type: 'follow'})}
          />
        }
      />
      <BookSheets book={book} content={content} />
    </Page>
  );
}
