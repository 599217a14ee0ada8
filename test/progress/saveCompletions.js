/** Saves a completion for each of `dates`, on consecutive pages of Shabbat. */
export function saveCompletions(core, dates) {
  core.records.save(
    'completions',
    dates.map((date, index) => ({
      id: core.services.createUuid(),
      unit_key: `bavli/shabbat/${index + 2}`,
      study_date: date,
      completed: true,
      completed_at: `${date}T10:00:00.000Z`,
    })),
  );
}
