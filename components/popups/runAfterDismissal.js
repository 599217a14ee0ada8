// A few frames: the native modal is removed on the UI thread, after the commit.
export const DISMISSAL_DELAY_MS = 50;

/**
 * Runs `action` once the sheet that was just closed is off the screen. On iOS,
 * a modal that is presented sooner belongs to the closing sheet, whose removal
 * dismisses that modal instead and leaves an empty one that blocks all touches.
 */
export function runAfterDismissal(action) {
  setTimeout(action, DISMISSAL_DELAY_MS);
}
