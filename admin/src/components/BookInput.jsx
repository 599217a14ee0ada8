import {SelectInput, useGetList} from 'react-admin';

const MAX_BOOK_COUNT = 1000;

export function useBooks() {
  return useGetList('books', {
    pagination: {page: 1, perPage: MAX_BOOK_COUNT},
    sort: {field: 'order', order: 'ASC'},
  });
}

export default function BookInput(inputProps) {
  const {data: books, isPending} = useBooks();

  return (
    <SelectInput
      choices={books}
      isPending={isPending}
      optionText="title_he"
      translateChoice={false}
      {...inputProps}
    />
  );
}
