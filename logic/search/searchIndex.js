import aliasesByTitle from './aliases.json';
import {parseTerms} from './terms';

function parseNames(title) {
  const {terms, qualifiers} = parseTerms(title);
  const aliases = aliasesByTitle[title] ?? [];
  return {
    names: [terms, ...aliases.map((alias) => parseTerms(alias).terms)],
    qualifiers,
  };
}

/** Adds the word that precedes the numbers of `entry`'s leaves, such as תורה. */
function addLeafKind(entry) {
  const [leafKind] = entry.numberedLeaves[0].label_he.split(' ');
  const {terms, qualifiers} = parseTerms(leafKind);
  entry.qualifiers = [...entry.qualifiers, ...qualifiers];
  for (let ancestor = entry; ancestor; ancestor = ancestor.parent) {
    ancestor.numberedEntries.push(entry);
    const {contextTerms} = ancestor;
    contextTerms.push(
      ...terms.filter(
        (term) => !contextTerms.some(({text}) => text === term.text),
      ),
    );
  }
}

/**
 * Builds one entry per listed branch and per named leaf. Numbered leaves have
 * no entries: a query resolves their numbers within the matching branches.
 *
 * @param {object[]} branches The outlines of the books, each depth-first.
 * @param {Object<string, object[]>} leavesByBranchKey
 */
export function createSearchIndex(branches, leavesByBranchKey) {
  const entries = [];
  const entriesByBranchKey = new Map();
  const namesByTitle = new Map();

  function addEntry(title, parent, fields) {
    if (!namesByTitle.has(title)) {
      namesByTitle.set(title, parseNames(title));
    }
    const entry = {
      ...namesByTitle.get(title),
      order: entries.length,
      parent,
      path: parent ? [...parent.path, parent.branch.label_he] : [],
      contextTerms: parent ? [...parent.pathTerms] : [],
      numberedEntries: [],
      ...fields,
    };
    entry.pathTerms = [...entry.contextTerms, ...entry.names.flat()];
    entries.push(entry);
    return entry;
  }

  for (const branch of branches.filter(({is_listed}) => is_listed)) {
    const leaves = leavesByBranchKey[branch.key] ?? [];
    const numberedLeaves = leaves.filter((leaf) => leaf.number !== null);
    const parent = entriesByBranchKey.get(branch.parent_key);
    const entry = addEntry(branch.label_he, parent, {branch, numberedLeaves});
    entriesByBranchKey.set(branch.key, entry);
    if (numberedLeaves.length > 0) {
      addLeafKind(entry);
    }
    for (const leaf of leaves.filter(({number}) => number === null)) {
      addEntry(leaf.label_he, entry, {branch, leaf});
    }
  }
  return entries;
}
