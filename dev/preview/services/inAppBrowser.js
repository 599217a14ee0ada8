const CLOSE_CHECK_INTERVAL_MS = 200;

export default {
  /**
   * Opens a popup and resolves when it closes. A browser cannot follow the
   * app's URL scheme, so the user closes the popup after paying.
   */
  open(url) {
    const popup = window.open(url, 'payment', 'popup,width=390,height=700');
    if (!popup) {
      return Promise.reject(new Error(`The browser blocked a popup to ${url}`));
    }
    return new Promise((resolve) => {
      const timer = setInterval(() => {
        if (popup.closed) {
          clearInterval(timer);
          resolve();
        }
      }, CLOSE_CHECK_INTERVAL_MS);
    });
  },
};
