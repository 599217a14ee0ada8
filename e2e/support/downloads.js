/** Resolves to the download items of `app`. */
export function getDownloadItems(app) {
  return app.run(({core}) =>
    Object.values(core.store.getState().downloads.items),
  );
}

/** Opens the download sheet of a tractate through Book's menu. */
export async function openBranchDownloadSheet(app, branchKey) {
  const [bookKey] = branchKey.split('/');
  await app.openPage('Book', {bookKey, branchKey});
  await app.page.getByTestId(`book.options.${branchKey}`).click();
  await app.page.getByTestId('book.action.download').click();
}

/** Drags a row of the Downloads page to reveal its delete action. */
export async function swipeRow(page, unitKey) {
  const row = page.getByTestId(`downloads.row.${unitKey}`);
  await row.hover();
  const {x, y, height} = await row.boundingBox();
  await page.mouse.move(x + 60, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + height / 2, {steps: 10});
  await page.mouse.up();
  return row;
}
