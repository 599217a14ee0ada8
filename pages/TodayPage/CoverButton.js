import BookCover from '../../components/BookCover';
import Touchable from '../../components/buttons/Touchable';
import {useOpenPage} from '../../components/useOpenPage';
import {getTranslation} from '../../logic/localization/localization';

/** Opens the book, where its tracks and edition are managed. */
export default function CoverButton({book, branchKey, width}) {
  const openPage = useOpenPage();

  return (
    <Touchable
      testID="today.card.book"
      aria-label={getTranslation('today.track.openBook', {book: book.title_he})}
      onPress={() => openPage('Book', {bookKey: book.key, branchKey})}>
      <BookCover bookKey={book.key} width={width} />
    </Touchable>
  );
}
