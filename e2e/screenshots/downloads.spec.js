import {createItem} from '../../logic/downloads';
import {openBranchDownloadSheet, swipeRow} from '../support/downloads';
import {expect, test} from '../support/fixtures';
import {captureScreenshots} from '../support/screenshots';

const UNIT_KEY = 'bavli/temurah/21';

/** An item with the size of a real recording; the sample files are small. */
function createSampleItem(title, seq, changes) {
  const item = createItem({
    lesson: {
      id: `lesson-${seq}`,
      unit_key: `bavli/temurah/${seq}`,
      edition: 'standard',
      audio_path: `${seq}.mp3`,
      audio_bytes: 20_000_000 + (seq % 5) * 1_000_000,
      pdf_path: `${seq}.pdf`,
      pdf_bytes: 300_000,
    },
    unit: {title, seq},
    isManual: true,
    addedAtMs: 0,
  });
  const savedFiles = changes.state === 'done' ? item.files : [];
  return {...item, savedFiles, ...changes};
}

/** Stops the controller, so that the page keeps showing `downloads`. */
async function showState(app, {items = [], ...downloads}) {
  await app.run(
    async ({core, services}, changes) => {
      await core.downloads.waitUntilLoaded();
      core.downloads.stop();
      services.fileSystem.getFreeBytes = async () => 12_400_000_000;
      core.store.setState((state) => ({
        downloads: {...state.downloads, ...changes},
      }));
    },
    {
      ...downloads,
      items: Object.fromEntries(items.map((item) => [item.id, item])),
    },
  );
  await app.openPage('Downloads');
}

test('Downloads without items', async ({app, page}) => {
  await app.launch();
  await app.openPage('Downloads');
  await captureScreenshots(page, 'downloads/empty');
  await app.run(({core}) => core.settings.update({autoDownload: false}));
  await captureScreenshots(page, 'downloads/empty-auto-download-off');
  await showState(app, {status: 'loading'});
  await captureScreenshots(page, 'downloads/loading');
  await showState(app, {status: 'error'});
  await captureScreenshots(page, 'downloads/error');
});

test('Downloads with items', async ({app, page}) => {
  await app.launch();
  await app.run(({services}) => services.network.setState({isCellular: true}));
  await showState(app, {
    items: [
      createSampleItem('תמורה כ׳', 20, {state: 'done'}),
      createSampleItem('תמורה כ״א', 21, {state: 'done'}),
      createSampleItem('תמורה כ״ב', 22, {state: 'downloading'}),
      createSampleItem('תמורה כ״ג', 23, {state: 'queued'}),
      createSampleItem('פאה פרק ג׳', 24, {
        state: 'failed',
        errorCode: 'not_enough_storage',
      }),
    ],
    transfer: {itemId: 'lesson-22', percent: 62},
  });
  await captureScreenshots(page, 'downloads/list');
  await swipeRow(page, UNIT_KEY);
  await captureScreenshots(page, 'downloads/swiped');
});

test('Downloads offline, with long titles and above the limit', async ({
  app,
  page,
}) => {
  const longTitle = 'הלכות שביתת יום טוב וחול המועד פרק כ״ב';
  await app.launch();
  await app.setOffline(true);
  await app.run(({core}) => {
    core.completions.markBulk(['bavli/temurah/5']);
    core.snackbar.dismiss();
  });
  await showState(app, {
    items: [
      createSampleItem(longTitle, 2, {
        state: 'failed',
        errorCode: 'verification_failed',
      }),
      createSampleItem(longTitle, 3, {state: 'queued', edition: 'chavruta'}),
      createSampleItem('תמורה ד׳', 4, {
        state: 'failed',
        errorCode: 'network_error',
      }),
      ...Array.from({length: 150}, (_, index) =>
        createSampleItem('תמורה ה׳', index + 5, {state: 'done'}),
      ),
    ],
  });
  await captureScreenshots(page, 'downloads/long');
  await page.getByTestId('downloads.edit').click();
  await captureScreenshots(page, 'downloads/editing');
});

test("a lesson's download sheet", async ({app, page}) => {
  const setCellular = (isCellular) =>
    app.run(({services}, changes) => services.network.setState(changes), {
      isCellular,
    });
  await app.launch();
  await app.openPage('Lesson', {unitKey: UNIT_KEY});
  await page.getByTestId('lesson.download').click();
  await captureScreenshots(page, 'downloads/lesson-offer');

  await setCellular(true);
  await app.run(async ({core}, unitKey) => {
    await core.downloads.enqueue(await core.catalog.getLesson(unitKey), {
      isManual: false,
    });
  }, UNIT_KEY);
  await captureScreenshots(page, 'downloads/lesson-waiting');

  await page.route('**/api/media/*', (route) => route.fulfill({status: 404}));
  await setCellular(false);
  await expect(page.getByTestId('lessonDownload.request')).toBeVisible();
  await captureScreenshots(page, 'downloads/lesson-failed');

  await page.unroute('**/api/media/*');
  await app.run(({core}) =>
    core.downloads.retryMany(
      Object.keys(core.store.getState().downloads.items),
    ),
  );
  await expect(page.getByTestId('lessonDownload')).toContainText('שמור במכשיר');
  await captureScreenshots(page, 'downloads/lesson-saved');
});

test("a tractate's download sheet", async ({app, page}) => {
  const setFreeBytes = (freeBytes) =>
    app.run(({core, services}, value) => {
      services.fileSystem.getFreeBytes = async () => value;
      return core.downloads.refreshFreeBytes();
    }, freeBytes);
  await app.launch();
  await openBranchDownloadSheet(app, 'bavli/horayot');
  await expect(page.getByTestId('branchDownload.request')).toBeVisible();
  await setFreeBytes(150_000_000);
  await captureScreenshots(page, 'downloads/branch-no-storage');
  await setFreeBytes(12_400_000_000);
  await captureScreenshots(page, 'downloads/branch-offer');

  await app.run(async ({core, services}) => {
    const {entries} = await core.downloads.loadBranchLessons('bavli/horayot');
    await core.downloads.enqueueMany(entries.slice(0, 5));
    await core.downloads.prefetch();
    services.network.setState({isCellular: true});
    await core.downloads.enqueueMany(entries);
    core.snackbar.dismiss();
  });
  await captureScreenshots(page, 'downloads/branch-in-progress');
  await app.run(({core}) => core.settings.update({wifiOnly: false}));
  await expect(page.getByTestId('branchDownload')).toContainText('כל השיעורים');
  await captureScreenshots(page, 'downloads/branch-saved');
});

test("a tractate's download sheet without lessons", async ({app, page}) => {
  let failRequest;
  const failure = new Promise((resolve) => (failRequest = resolve));
  await page.route('**/api/lessons?*', (route) =>
    failure.then(() => route.abort()),
  );
  await app.launch();
  await openBranchDownloadSheet(app, 'bavli/horayot');
  await captureScreenshots(page, 'downloads/branch-loading');
  failRequest();
  await captureScreenshots(page, 'downloads/branch-offline');

  await page.route('**/api/lessons?*', (route) =>
    route.fulfill({json: {branch_key: 'bavli/horayot', lessons: []}}),
  );
  await page
    .getByTestId('branchDownload')
    .getByRole('button', {name: 'ניסיון נוסף'})
    .click();
  await captureScreenshots(page, 'downloads/branch-unpublished');
});
