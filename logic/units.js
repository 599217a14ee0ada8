/**
 * @typedef {object} Unit A leaf of a book's tree.
 * @property {string} key Immutable, such as `bavli/temurah/21`.
 * @property {string} bookKey
 * @property {string} branchKey
 * @property {number} seq Zero-based index among the book's leaves.
 * @property {string} label The leaf's own label, such as "דף כ״א".
 * @property {string} title The branch and the leaf together, such as "תמורה כ״א".
 * @property {boolean} isListed
 */

// A Talmud page is cited by tractate and number alone.
const PAGE_LABEL_PREFIX = /^דף /;

export function getBookKey(key) {
  const separatorIndex = key.indexOf('/');
  return separatorIndex === -1 ? key : key.slice(0, separatorIndex);
}

/** Returns the key of the branch that contains `key`, or null for a book's root. */
export function getParentKey(key) {
  const separatorIndex = key.lastIndexOf('/');
  return separatorIndex === -1 ? null : key.slice(0, separatorIndex);
}

export function formatUnitTitle(branch, leaf) {
  return leaf.number === null
    ? `${branch.label_he}, ${leaf.label_he}`
    : `${branch.label_he} ${leaf.label_he.replace(PAGE_LABEL_PREFIX, '')}`;
}

/** @returns {Unit} */
export function createUnit(branch, leaf) {
  return {
    key: leaf.key,
    bookKey: getBookKey(leaf.key),
    branchKey: branch.key,
    seq: leaf.seq,
    label: leaf.label_he,
    title: formatUnitTitle(branch, leaf),
    isListed: branch.is_listed,
  };
}

/** Keeps a title's last two words, such as "פרק י״ב", on one line. For display only. */
export function preventLoneNumeral(title) {
  return title.replace(/(פרק|סימן|תורה|רמז|חלק) (?=\S+$)/, '$1\u00A0');
}
