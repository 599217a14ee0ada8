export const LESSON_STATUSES = {
  incomplete: {label: 'חסר קובץ', tone: 'error'},
  draft: {label: 'טיוטה', tone: 'neutral'},
  scheduled: {label: 'מתוזמן', tone: 'warning'},
  published: {label: 'פורסם', tone: 'positive'},
};
