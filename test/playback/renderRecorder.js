// Observes commits through React's DevTools hook. Import this module before the renderer.
const PERFORMED_WORK_FLAG = 1;

let recordedNames = null;

function recordRenderRoots(fiber) {
  if (fiber.child === fiber.alternate.child) {
    return;
  }
  for (let child = fiber.child; child; child = child.sibling) {
    // eslint-disable-next-line no-bitwise
    if (!child.alternate || child.flags & PERFORMED_WORK_FLAG) {
      recordedNames.add(child.type?.name ?? String(child.type));
    } else {
      recordRenderRoots(child);
    }
  }
}

global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot(_, root) {
    if (recordedNames) {
      recordRenderRoots(root.current);
    }
  },
};

/** Returns the sorted names of the outermost components that rendered during `action`. */
export async function recordRenders(action) {
  recordedNames = new Set();
  await action();
  const names = [...recordedNames].sort();
  recordedNames = null;
  return names;
}
