import {createSlice} from '../store/createSlice';
import {selectSearchIndex} from './selectors';

// After this long, the books that are on the device become searchable.
const LOAD_TIMEOUT_MS = 1500;

/**
 * `state.search.status` is 'loading' until `prepare` has run, then 'ready', or
 * 'incomplete' while a book is neither cached nor fetched.
 */
export function createSearchController({store, catalog}) {
  const slice = createSlice(store, 'search', {status: 'loading'});
  let timer = null;

  function setStatus(status) {
    clearTimeout(timer);
    slice.set({status});
    // Building the index here keeps its cost out of the first keystroke.
    selectSearchIndex(store.getState());
  }

  /** Loads every book's units. Never rejects. */
  async function prepare() {
    clearTimeout(timer);
    timer = setTimeout(() => setStatus('incomplete'), LOAD_TIMEOUT_MS);
    const results = await Promise.allSettled(
      store.getState().catalog.books.map((book) => catalog.loadBook(book.key)),
    );
    const isComplete = results.every(({status}) => status === 'fulfilled');
    setStatus(isComplete ? 'ready' : 'incomplete');
  }

  return {prepare, stop: () => clearTimeout(timer)};
}
