const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {runPythonModule} = require('../../dev/stack/testStack');
const {createEditorSession, sendApiRequest} = require('./editors');
const {expect, test: base} = require('./fixtures');

const DESKTOP_VIEWPORT = {width: 1280, height: 800};

const test = base.extend({
  viewport: DESKTOP_VIEWPORT,

  editorSession: [
    async ({stack}, use) => use(await createEditorSession(stack)),
    {scope: 'worker'},
  ],

  callApi: ({stack, editorSession}, use) =>
    use((...args) => sendApiRequest(stack, editorSession.token, ...args)),

  /** Opens a console route in `page` as a signed-in editor. */
  openConsole: async ({page, consoleUrl, editorSession}, use) => {
    await page.addInitScript(
      // The PDF preview's frame has no storage.
      (session) => localStorage?.setItem('keviut.editorSession', session),
      JSON.stringify(editorSession),
    );
    await use((route) => page.goto(`${consoleUrl}/#${route}`));
  },

  /** Creates a book with one tractate, "כלה", of pages 2 to 4, and deletes it afterwards. */
  book: async ({callApi}, use) => {
    const book = await callApi('POST', '/admin/books', {
      key: `minor_${randomUUID().slice(0, 8)}`,
      title_he: 'מסכתות קטנות',
      description_he: 'מסכתות קצרות שנדפסו בסוף סדר נזיקין.',
      unit_singular_he: 'דף',
      unit_plural_he: 'דפים',
    });
    await callApi(
      'POST',
      `/admin/books/${book.id}/units/import`,
      'label_he,title_en,first_number,last_number\nכלה,Kallah,2,4\n',
    );
    await use(book);
    const query = `book_id=${book.id}`;
    await callApi('POST', '/admin/lessons/unpublish', {
      filter: {book_id: book.id},
    });
    for (const resource of ['lessons', 'schedules']) {
      for (const {id} of (await callApi('GET', `/admin/${resource}?${query}`))
        .items) {
        await callApi('DELETE', `/admin/${resource}/${id}`);
      }
    }
    await callApi('DELETE', `/admin/books/${book.id}`);
  },

  /** Writes valid media files with distinct content, and returns their directory. */
  writeMediaFiles: ({stack}, use, testInfo) =>
    use((directoryName, fileNames, variant = 0) => {
      const directory = path.resolve(testInfo.outputPath(directoryName));
      fs.mkdirSync(directory, {recursive: true});
      for (const [kind, extension] of [
        ['audio', '.mp3'],
        ['pdf', '.pdf'],
      ]) {
        const paths = fileNames
          .filter((name) => name.toLowerCase().endsWith(extension))
          .map((name) => path.join(directory, name));
        if (paths.length > 0) {
          runPythonModule(stack, [
            'dev.backend.sample_media',
            kind,
            ...paths,
            '--seconds',
            '30',
            '--variant',
            String(variant),
          ]);
        }
      }
      return directory;
    }),
});

async function chooseOption(page, label, optionName) {
  await page.getByRole('combobox', {name: label}).click();
  await page.getByRole('option', {name: optionName, exact: true}).click();
}

function chooseDirectory(page, directory) {
  return page.locator('input[webkitdirectory]').setInputFiles(directory);
}

function chooseCsvFile(page, text) {
  const file = {
    name: 'import.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  };
  return page
    .getByRole('dialog')
    .locator('input[type=file]')
    .setInputFiles(file);
}

module.exports = {chooseCsvFile, chooseDirectory, chooseOption, expect, test};
