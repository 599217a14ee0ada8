import {SelectInput, useGetList} from 'react-admin';

import {MAX_PAGE_SIZE} from '../api/client';

export function useBooks() {
  return useGetList('books', {
    pagination: {page: 1, perPage: MAX_PAGE_SIZE},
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
