import {createSlice} from '../store/createSlice';

export function createSnackbarController({store}) {
  const slice = createSlice(store, 'snackbar', {notice: null});

  return {
    /** Replaces the visible notice with `{message, actionLabel?, onAction?}`. */
    show: (notice) => slice.set({notice}),
    dismiss: () => slice.set({notice: null}),
  };
}
