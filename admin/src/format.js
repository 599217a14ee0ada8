const TIME_ZONE = 'Asia/Jerusalem';
const dateFormat = new Intl.DateTimeFormat('he-IL', {
  dateStyle: 'medium',
  timeZone: TIME_ZONE,
});
const dateTimeFormat = new Intl.DateTimeFormat('he-IL', {
  dateStyle: 'short',
  timeStyle: 'short',
  timeZone: TIME_ZONE,
});
const shekelFormat = new Intl.NumberFormat('he-IL', {
  style: 'currency',
  currency: 'ILS',
  maximumFractionDigits: 0,
});

export const formatDate = (date) =>
  date ? dateFormat.format(new Date(date)) : '';

export const formatDateTime = (timestamp) =>
  timestamp
    ? dateTimeFormat.format(new Date(timestamp)).replace(', ', '\u00A0·\u00A0')
    : '';

export const formatShekels = (amount) => shekelFormat.format(amount);

/** `{soul: 'לעילוי נשמת'}` → the `choices` of a react-admin input. */
export function toChoices(labelsById) {
  return Object.entries(labelsById).map(([id, name]) => ({id, name}));
}

/** `{paid: {label, tone}}` → the `choices` of a react-admin input. */
export function toStatusChoices(statusesById) {
  return Object.entries(statusesById).map(([id, {label}]) => ({
    id,
    name: label,
  }));
}

/** The route of a resource's list with `filter` applied. */
export function getListPath(resource, filter) {
  return `/${resource}?${new URLSearchParams({filter: JSON.stringify(filter)})}`;
}
