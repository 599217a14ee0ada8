/**
 * Saves a repeatable study history that ends today: the Daf Yomi on most of the
 * last `dayCount` days, with extra Mishnah chapters on some of them.
 */
async function saveStudyHistory(app, {dayCount, lessonsPerDay = 1}) {
  await app.run(
    async ({core, services}, options) => {
      const TODAY_SEQ = 2562;
      const MS_PER_DAY = 24 * 60 * 60 * 1000;
      const listUnits = async (bookKey) => {
        const [root] = await core.catalog.loadOutline(bookKey);
        return core.catalog.getUnitsBySeqs(bookKey, [
          ...Array(root.leaf_count).keys(),
        ]);
      };
      const pages = await listUnits('bavli');
      const chapters = await listUnits('mishnah');
      const todayMs = Date.parse(core.store.getState().device.localDate);
      const completions = [];
      let chapterCount = 0;
      for (let age = options.dayCount; age >= 1; age -= 1) {
        const date = new Date(todayMs - age * MS_PER_DAY);
        const isMissed = (age > 14 && age % 83 < 3) || age === 2;
        const extraCount =
          options.lessonsPerDay - 1 + Math.max(0, (((age * age) % 23) % 4) - 1);
        const units = [
          pages.at((TODAY_SEQ - age) % pages.length),
          ...Array.from(
            {length: extraCount},
            () => chapters[chapterCount++ % 200],
          ),
        ];
        // A Saturday's page is learned on the Friday before it.
        const studyMs =
          date.getTime() - (date.getUTCDay() === 6 ? MS_PER_DAY : 0);
        for (const unit of isMissed ? [] : units) {
          completions.push({
            id: services.createUuid(),
            unit_key: unit.key,
            study_date: new Date(studyMs).toISOString().slice(0, 10),
            completed: true,
            completed_at: date.toISOString(),
          });
        }
      }
      await core.records.save('completions', completions);
    },
    {dayCount, lessonsPerDay},
  );
  await app.page.getByTestId('celebration.close').click();
}

module.exports = {saveStudyHistory};
