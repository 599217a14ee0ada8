/** Records opened URLs. A page stays open until the test calls `close()`. */
export default function createInAppBrowser() {
  let resolveOpen = null;
  const browser = {
    openedUrls: [],
    openError: null,
    async open(url) {
      if (browser.openError) {
        throw browser.openError;
      }
      browser.openedUrls.push(url);
      await new Promise((resolve) => {
        resolveOpen = resolve;
      });
    },
    close() {
      resolveOpen();
    },
  };
  return browser;
}
