import {FIELD_LABELS} from './labels';

const MESSAGES_BY_CAUSE = {
  not_utf8: 'הקובץ לא נשמר בקידוד המתאים. באקסל בחרו ״שמירה בשם״ ואז CSV UTF-8',
  malformed: 'מבנה הקובץ שבור, למשל בגלל מירכאות שלא נסגרו',
  empty_file: 'אין בקובץ שורות לייבוא',
  too_many_rows: 'יש בקובץ יותר מדי שורות. חלקו אותו לכמה קבצים',
  missing_column: 'העמודה חסרה בשורת הכותרות',
  duplicate_column: 'העמודה מופיעה פעמיים',
  extra_cells: 'יש בשורה יותר תאים מכותרות',
  missing_value: 'התא ריק',
  too_long: 'הטקסט ארוך מדי',
  out_of_range: 'המספר מחוץ לטווח המותר',
  invalid_value: 'הערך אינו תקין',
  invalid_text: 'הטקסט מכיל תווים שאי אפשר להציג',
  numeric_weekday: 'כתבו את שם היום, כי מספר יכול להתפרש בשתי דרכים',
  invalid_weekday: 'יש לכתוב את שם היום, למשל ״ראשון״',
  invalid_time: 'יש לכתוב שעה, למשל 7:30',
  duplicate_row: 'השורה כבר מופיעה בקובץ',
  unknown_parent: 'אין חטיבה בשם הזה, לא בספר ולא בשורה קודמת',
  ambiguous_parent: 'יש כמה חטיבות בשם הזה. כתבו את הנתיב המלא, עם / בין השמות',
  parent_is_leaf: 'זו יחידת לימוד, ואי אפשר להוסיף בתוכה',
  invalid_range: 'יש למלא את שני המספרים, מהקטן לגדול',
  too_many_units: 'הספר יכיל יותר מדי יחידות',
  too_deep: 'יש יותר מדי רמות של חטיבות',
};

/** A duplicate of a whole row has no `column`, and its `value` is the earlier row's number. */
function describeValue({column, cause, value}) {
  if (!value) {
    return '';
  }
  return cause === 'duplicate_row' && !column
    ? ` (ראו שורה ${value})`
    : ` (נכתב: ״${value}״)`;
}

/** "שורה 3, עמודה ״שעה״: יש לכתוב שעה, למשל 7:30 (נכתב: ״ערב״)." */
export function getCsvProblemMessage({row, column, cause, value}) {
  const location = [
    row && `שורה ${row}`,
    column && `עמודה ״${FIELD_LABELS[column] ?? column}״`,
  ]
    .filter(Boolean)
    .join(', ');
  const explanation =
    MESSAGES_BY_CAUSE[cause] ?? MESSAGES_BY_CAUSE.invalid_value;
  return `${location && `${location}: `}${explanation}${describeValue({column, cause, value})}.`;
}
