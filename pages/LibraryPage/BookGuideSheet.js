import BookCover from '../../components/BookCover';
import ListRow from '../../components/layout/ListRow';
import Sheet from '../../components/popups/Sheet';
import {getTranslation} from '../../logic/localization/localization';

/** A one-line explanation of each book. */
export default function BookGuideSheet({isVisible, books, onOpen, onClose}) {
  return (
    <Sheet
      testID="library.guideSheet"
      isVisible={isVisible}
      isList
      title={getTranslation('library.guide.title')}
      onClose={onClose}>
      {books.map((book) => (
        <ListRow
          key={book.key}
          isName
          title={book.title_he}
          subtitle={book.description_he}
          startElement={<BookCover bookKey={book.key} width={36} />}
          onPress={() => onOpen(book.key)}
        />
      ))}
    </Sheet>
  );
}
