// Expands the real catalog structure into unit trees. e2e/catalogFixture.spec.js checks them against the server's.
import {convertNumberToHebrew} from 'jewish-date';

import editorial from '../../server/keviut/catalog/data/editorial.json';
import structure from '../../server/keviut/catalog/data/structure.json';

function createSlug(title) {
  return title
    .toLowerCase()
    .replace(/'/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

function createNumberedLeaves(branchKey, range, firstSeq) {
  const {singular_he: singular, plural_he: plural} =
    structure.label_kinds[range.label_kind];
  const leaves = [];
  let number = range.first_number;
  while (number <= range.last_number) {
    const lastNumber =
      range.merged_ranges?.find(([first]) => first === number)?.[1] ?? number;
    leaves.push({
      key: `${branchKey}/${number}`,
      label_he:
        lastNumber === number
          ? `${singular} ${convertNumberToHebrew(number)}`
          : `${plural} ${convertNumberToHebrew(number)}–${convertNumberToHebrew(lastNumber)}`,
      seq: firstSeq + leaves.length,
      number,
      last_number: lastNumber,
    });
    number = lastNumber + 1;
  }
  return leaves;
}

/** Returns the node's branch followed by its descendants, depth-first. */
function createBranches(node, key, parentKey, firstSeq) {
  const branch = {
    key,
    parent_key: parentKey,
    label_he: node.title_he,
    is_listed: true,
    first_seq: firstSeq,
    leaf_count: 0,
    leaves: [],
  };
  const branches = [branch];
  for (const child of node.children ?? [
    {title_he: null, leaves: node.leaves},
  ]) {
    const seq = firstSeq + branch.leaf_count;
    if (child.title_he === null) {
      const leaves = createNumberedLeaves(key, child.leaves, seq);
      branch.leaves.push(...leaves);
      branch.leaf_count += leaves.length;
    } else if (child.is_leaf) {
      branch.leaves.push({
        key: `${key}/${createSlug(child.title_en)}`,
        label_he: child.title_he,
        seq,
        number: null,
        last_number: null,
      });
      branch.leaf_count += 1;
    } else {
      const descendants = createBranches(
        child,
        `${key}/${createSlug(child.title_en)}`,
        key,
        seq,
      );
      branches.push(...descendants);
      branch.leaf_count += descendants[0].leaf_count;
    }
  }
  return branches;
}

/** Returns a book's branches as `GET /books/{book_key}/units` serves them after the catalog is first loaded. */
export function createBookBranches(bookKey) {
  const branches = createBranches(
    structure.books.find((book) => book.key === bookKey),
    bookKey,
    null,
    0,
  );
  const listedSlugs = editorial.books[bookKey].listed_branches;
  if (listedSlugs) {
    branches.slice(1).forEach((branch) => {
      branch.is_listed = listedSlugs.includes(branch.key.split('/')[1]);
    });
  }
  return branches;
}
