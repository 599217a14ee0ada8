const {
  chooseCsvFile,
  chooseOption,
  expect,
  test,
} = require('../support/consoleFixtures');

function createSchedule(callApi, book) {
  return callApi('POST', '/admin/schedules', {
    book_id: book.id,
    name_he: 'כלה יומית',
    start_date: '2027-01-01',
    units_per_day: 1,
  });
}

test('a new book opens with its empty unit tree', async ({
  page,
  openConsole,
  callApi,
}) => {
  await openConsole('/books/create');

  await page.getByLabel('שם הספר').fill('מסילת ישרים');
  await page.getByLabel('מזהה באנגלית').fill('mesilat_yesharim');
  await page.getByRole('button', {name: 'שמירה'}).click();

  await expect(page.getByText('עדיין אין כאן יחידות')).toBeVisible();
  await callApi('DELETE', `/admin/books/${page.url().split('/').at(-1)}`);
});

test('the sponsor text reaches the public catalog', async ({
  page,
  openConsole,
  book,
  callApi,
}) => {
  await openConsole(`/books/${book.id}`);

  await page.getByLabel('הקדשת הספר').fill('לזכות כל הלומדים');
  await page.getByRole('button', {name: 'שמירה'}).click();

  await expect(page.getByText('השינוי נשמר.')).toBeVisible();
  const {books} = await callApi('GET', '/catalog');
  expect(books.find(({key}) => key === book.key).sponsor_text).toBe(
    'לזכות כל הלומדים',
  );
});

test('unlisting a tractate removes its units from the listed count', async ({
  page,
  openConsole,
  book,
  callApi,
}) => {
  await openConsole(`/books/${book.id}`);

  await page.getByRole('switch', {name: 'הצגה בספרייה: כלה'}).click();

  await expect
    .poll(
      async () =>
        (await callApi('GET', `/admin/books/${book.id}`)).listed_unit_count,
    )
    .toBe(0);
});

test('a renamed unit shows its new name', async ({page, openConsole, book}) => {
  await openConsole(`/books/${book.id}`);

  await page.getByRole('button', {name: 'שינוי השם: כלה'}).click();
  await page.getByRole('dialog').getByRole('textbox').fill('כלה רבתי');
  await page.getByRole('dialog').getByRole('button', {name: 'שמירה'}).click();

  await expect(
    page.getByRole('button', {name: 'כלה רבתי', exact: true}),
  ).toBeVisible();
});

test('a tree import shows the shifted dates before it changes anything', async ({
  page,
  openConsole,
  book,
  callApi,
}) => {
  await createSchedule(callApi, book);
  const getUnitCount = async () =>
    (await callApi('GET', `/admin/books/${book.id}`)).unit_count;
  await openConsole(`/books/${book.id}`);
  await page.getByRole('button', {name: 'ייבוא מקובץ'}).click();

  await chooseCsvFile(page, '\uFEFFשם;ממספר;עד מספר\r\nשמחות;א;ד\r\n');

  await expect(page.getByText('השינוי מזיז את הלוח ״כלה יומית״')).toBeVisible();
  expect(await getUnitCount()).toBe(3);
  await page.getByRole('button', {name: 'אישור הייבוא'}).click();
  await expect.poll(getUnitCount).toBe(7);
});

test('a unit is added and then deleted, each after a preview', async ({
  page,
  openConsole,
  book,
}) => {
  await openConsole(`/books/${book.id}`);
  await page.getByRole('button', {name: 'הוספת יחידה'}).click();
  await page.getByRole('dialog').getByRole('textbox').fill('הקדמה');
  await page.getByRole('button', {name: 'המשך'}).click();
  await page.getByRole('button', {name: 'אישור ההוספה'}).click();

  await page.getByRole('button', {name: 'מחיקה: הקדמה'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'מחיקה'}).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(
    page.getByRole('cell', {name: 'הקדמה', exact: true}),
  ).toBeHidden();
});

test('the Daf Yomi preview begins with the page that the app shows today', async ({
  page,
  openConsole,
}) => {
  await openConsole('/schedules');

  await page.getByRole('cell', {name: 'הדף היומי', exact: true}).click();

  const preview = page.getByRole('region', {name: '30 הימים הקרובים'});
  await expect(preview.getByRole('row').nth(1)).toContainText(/תמורה.*כ״א/);
  await expect(preview.getByRole('row')).toHaveCount(31);
});

test('a schedule created in the form is public', async ({
  page,
  openConsole,
  book,
  callApi,
}) => {
  await openConsole('/schedules/create');

  await chooseOption(page, 'ספר', book.title_he);
  await page.getByLabel('שם הלוח').fill('כלה יומית');
  await page.getByRole('button', {name: 'שמירה'}).click();

  await expect(page.getByText('הפריט נוסף.')).toBeVisible();
  expect(await callApi('GET', '/schedules')).toContainEqual(
    expect.objectContaining({book_key: book.key, start_date: '2027-01-10'}),
  );
});

test('the home page lists scheduled units that have no lesson', async ({
  page,
  openConsole,
  book,
  callApi,
}) => {
  await createSchedule(callApi, book);

  await openConsole('/');

  await expect(page.getByRole('row', {name: /כלה יומית/})).toHaveCount(30);
});

test('the audit log names the editor and the change', async ({
  page,
  openConsole,
  book,
  callApi,
  editorSession,
}) => {
  await callApi('PATCH', `/admin/books/${book.id}`, {
    title_he: 'מסכתות זעירות',
  });

  await openConsole('/audit-entries');

  const row = page.getByRole('row', {name: /מסכתות קטנות ← מסכתות זעירות/});
  await expect(row).toContainText(editorSession.email);
});
