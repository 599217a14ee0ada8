const {setSafeAreaInsets} = require('./browser');

/** Drives the preview in `page` as one phone with its own storage. */
function createDevice(page, previewUrl, {safeAreaInsets} = {}) {
  const context = page.context();
  let assetRoute = null;
  const isPreviewAsset = (url) =>
    url.origin === previewUrl && !url.pathname.startsWith('/api/');

  // A phone has its own code while offline; a browser would have to fetch it.
  async function serveAsset(route) {
    await route.fulfill({response: await route.fetch()});
  }

  /** Runs `navigate`, and rejects at once if the app throws while it starts. */
  async function loadApp(navigate) {
    let onPageError;
    const failure = new Promise((resolve, reject) => {
      onPageError = reject;
      page.on('pageerror', onPageError);
    });
    const readiness = navigate().then(() =>
      page.waitForFunction(
        () =>
          window.keviutPreview?.core.store.getState().app.status === 'ready',
      ),
    );
    try {
      await Promise.race([readiness, failure]);
    } finally {
      page.off('pageerror', onPageError);
    }
  }

  /** Evaluates `callback({core, services}, argument)` in the page. */
  async function run(callback, argument) {
    const preview = await page.evaluateHandle(() => window.keviutPreview);
    return preview.evaluate(callback, argument);
  }

  return {
    page,
    run,

    /** Opens the app. By default it also waits for the catalog. */
    async launch({waitForCatalog = true} = {}) {
      await loadApp(() => page.goto(previewUrl));
      // A DevTools session attached before navigation would reset navigator.onLine.
      if (safeAreaInsets) {
        await setSafeAreaInsets(page, safeAreaInsets);
      }
      if (waitForCatalog) {
        await page.waitForFunction(
          () =>
            window.keviutPreview.core.store.getState().catalog.status ===
            'ready',
        );
      }
    },

    /** Discards everything in memory and starts from device storage. */
    async restart() {
      await loadApp(() => page.reload());
    },

    async openPage(name, params) {
      await run(
        ({core}, args) => core.pageRequests.open(...args),
        [name, params],
      );
    },

    /** Turns airplane mode on or off. */
    async setOffline(isOffline) {
      // The route stays, since removing it would fail a request in flight.
      assetRoute ??= context.route(isPreviewAsset, serveAsset);
      await assetRoute;
      await context.setOffline(isOffline);
    },
  };
}

module.exports = {createDevice};
