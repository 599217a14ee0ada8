import {parseHebrewNumeral} from '../hebrewText';
import {createUnit, getBookKey} from '../units';
import {isQualifierPrefix, parseTerms} from './terms';

export const MAX_QUERY_LENGTH = 80;
export const MAX_RESULT_COUNT = 40;
const MAX_TERM_COUNT = 8;

// Lower ranks are listed first.
const RANK = {
  wholeName: 0,
  leafOfWholeName: 1,
  nameStart: 2,
  namePart: 3,
  otherLeaf: 4,
};

const BY_SPELLING = {
  isPrefix: (term, word) =>
    word.text.startsWith(term.text) || word.stem.startsWith(term.text),
  isEqual: (term, word) => word.text === term.text || word.stem === term.text,
};
// A fallback only, because it makes שבועות equal to שביעית.
const BY_SKELETON = {
  isPrefix: (term, word) => word.skeleton.startsWith(term.skeleton),
  isEqual: (term, word) => word.skeleton === term.skeleton,
};

function hasMatchingWord(name, terms, isPrefix) {
  return name.some((word) => terms.some((term) => isPrefix(term, word)));
}

/**
 * Returns the rank of `name` for `terms`, or null. Each term must match a
 * distinct word of the name or one of `contextTerms` (the ancestors' names).
 */
function rankName(name, contextTerms, terms, {isPrefix, isEqual}) {
  if (!hasMatchingWord(name, terms, isPrefix)) {
    return null;
  }
  const unmatchedWords = [...name];
  let equalCount = 0;
  let hasTrailingNumeral = false;
  for (const term of terms) {
    const index = unmatchedWords.findIndex((word) => isPrefix(term, word));
    if (index >= 0) {
      equalCount += isEqual(term, unmatchedWords[index]) ? 1 : 0;
      unmatchedWords.splice(index, 1);
      hasTrailingNumeral = false;
    } else if (contextTerms.some((word) => isPrefix(term, word))) {
      hasTrailingNumeral ||= term.number !== null;
    } else {
      return null;
    }
  }
  // A numeral after the name is a leaf number: שבת מ״ב is not the Mishnah Berurah.
  if (hasTrailingNumeral) {
    return null;
  }
  if (equalCount === name.length) {
    return RANK.wholeName;
  }
  return unmatchedWords[0] === name[0] ? RANK.namePart : RANK.nameStart;
}

function matchTitles(index, terms, comparison) {
  if (terms.some((term) => term.isLeafNumber)) {
    return [];
  }
  const matches = [];
  for (const entry of index) {
    entry.names.forEach((name, nameIndex) => {
      const rank = rankName(name, entry.contextTerms, terms, comparison);
      if (rank !== null) {
        matches.push({entry, leaf: entry.leaf, rank, isAlias: nameIndex > 0});
      }
    });
  }
  return matches;
}

/** Finds leaf `number` in the branch of each title match and its descendants. */
function matchLeaves(titleMatches, number) {
  return titleMatches.flatMap((match) =>
    match.entry.numberedEntries.flatMap((entry) => {
      const leaves = entry.numberedLeaves;
      if (
        number < leaves[0].number ||
        number > leaves[leaves.length - 1].last_number
      ) {
        return [];
      }
      const leaf = leaves.find(({last_number}) => number <= last_number);
      const rank =
        entry === match.entry && match.rank === RANK.wholeName
          ? RANK.leafOfWholeName
          : RANK.otherLeaf + match.rank;
      return [{entry, leaf, rank, isAlias: match.isAlias}];
    }),
  );
}

/** Reads `terms` as a title and, unless one matches whole, as title and number. */
function matchTerms(index, terms, comparison) {
  const titleMatches = matchTitles(index, terms, comparison);
  if (titleMatches.some(({rank}) => rank === RANK.wholeName)) {
    return titleMatches;
  }
  const leafMatches = terms.flatMap((term) => {
    if (term.number === null || terms.length === 1) {
      return [];
    }
    const titleTerms = terms.filter((other) => other !== term);
    return matchLeaves(matchTitles(index, titleTerms, comparison), term.number);
  });
  return [...titleMatches, ...leafMatches];
}

/** Returns the readings of `terms` to try, from the most literal to the least. */
function listReadings(terms) {
  const leadingTerms = terms.slice(0, -1);
  const lastTerm = terms[terms.length - 1];
  const readings = [terms];
  if (leadingTerms.length === 0) {
    return readings;
  }
  // פ״ב abbreviates "chapter 2".
  const chapter = /^פ./.test(lastTerm.text)
    ? parseHebrewNumeral(lastTerm.text.slice(1))
    : null;
  if (lastTerm.number !== null && chapter !== null) {
    readings.push([
      ...leadingTerms,
      {...lastTerm, number: chapter, isLeafNumber: true, isChapter: true},
    ]);
  }
  // The last term is a page side, a subsection, a number out of range, or a
  // qualifier that is still being typed.
  if (lastTerm.number !== null || isQualifierPrefix(lastTerm.text)) {
    readings.push(leadingTerms);
  }
  return readings;
}

function findMatches(index, terms, comparison) {
  // Every reading is a subset of `terms`, so the whole index is scanned only once.
  const candidates = index.filter((entry) =>
    entry.names.some((name) =>
      hasMatchingWord(name, terms, comparison.isPrefix),
    ),
  );
  for (const reading of listReadings(terms)) {
    const matches = matchTerms(candidates, reading, comparison);
    if (matches.length > 0) {
      const isChapter = reading.some((term) => term.isChapter);
      return isChapter
        ? matches.filter(({entry}) => entry.qualifiers.includes('פרק'))
        : matches;
    }
  }
  const [{number}] = terms;
  if (terms.length > 1 || number === null) {
    return [];
  }
  const books = index.filter((entry) => !entry.parent);
  return matchLeaves(
    books.map((entry) => ({entry, rank: RANK.namePart, isAlias: false})),
    number,
  );
}

function sortMatches(matches, qualifiers) {
  return matches
    .map((match) => ({
      ...match,
      qualifierCount: qualifiers.filter((qualifier) =>
        match.entry.qualifiers.includes(qualifier),
      ).length,
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        second.qualifierCount - first.qualifierCount ||
        first.isAlias - second.isAlias ||
        first.entry.order - second.entry.order,
    );
}

function createResult({entry, leaf}) {
  const {branch} = entry;
  const branchEntry = entry.leaf ? entry.parent : entry;
  const key = leaf ? leaf.key : branch.key;
  return {
    key,
    bookKey: getBookKey(key),
    isUnit: Boolean(leaf),
    title: leaf ? createUnit(branch, leaf).title : branch.label_he,
    path: branchEntry.path,
  };
}

/**
 * Returns the best matches of `query` in an index from `createSearchIndex`.
 *
 * @returns {{key: string, bookKey: string, isUnit: boolean, title: string, path: string[]}[]}
 */
export function searchCatalog(index, query) {
  const {terms, qualifiers} = parseTerms(query.slice(0, MAX_QUERY_LENGTH));
  if (terms.length === 0 || terms.length > MAX_TERM_COUNT) {
    return [];
  }
  let matches = findMatches(index, terms, BY_SPELLING);
  if (matches.length === 0) {
    matches = findMatches(index, terms, BY_SKELETON);
  }
  const resultsByKey = new Map();
  for (const match of sortMatches(matches, qualifiers)) {
    const {key} = match.leaf ?? match.entry.branch;
    if (resultsByKey.size < MAX_RESULT_COUNT && !resultsByKey.has(key)) {
      resultsByKey.set(key, createResult(match));
    }
  }
  return [...resultsByKey.values()];
}
