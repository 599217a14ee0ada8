/** Gives a controller read and write access to `state[sliceName]`. */
export function createSlice(store, sliceName, initialState) {
  store.setState({[sliceName]: initialState});
  return {
    get: () => store.getState()[sliceName],
    set: (changes) =>
      store.setState((state) => ({
        [sliceName]: {...state[sliceName], ...changes},
      })),
  };
}
