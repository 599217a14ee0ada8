/**
 * Returns a prop that react-native-web received for `element` and did not pass
 * to the DOM. React keeps it on the fibers between the element and its parent.
 */
export function getComponentProp(element, propName) {
  const getInternal = (prefix) =>
    element[Object.keys(element).find((key) => key.startsWith(prefix))];
  const createdFiber = getInternal('__reactFiber$');
  // React alternates between two fibers; the current one holds the element's props.
  const currentFiber = [createdFiber, createdFiber?.alternate].find(
    (fiber) => fiber?.memoizedProps === getInternal('__reactProps$'),
  );
  let fiber = currentFiber?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.[propName] !== undefined) {
      return fiber.memoizedProps[propName];
    }
    fiber = fiber.return;
  }
  return undefined;
}
