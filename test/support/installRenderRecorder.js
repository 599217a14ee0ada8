/* global globalThis */

/**
 * Observes commits through React's DevTools hook, so it must run before the
 * renderer loads. It is self-contained, so a page can run it.
 *
 * It defines the global `recordRenders(action)`, which resolves to the sorted
 * names of the outermost components that rendered during `action`.
 */
function installRenderRecorder() {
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

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_, root) {
      if (recordedNames) {
        recordRenderRoots(root.current);
      }
    },
  };

  globalThis.recordRenders = async (action) => {
    recordedNames = new Set();
    await action();
    const names = [...recordedNames].sort();
    recordedNames = null;
    return names;
  };
}

module.exports = {installRenderRecorder};
