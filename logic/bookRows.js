import {getBookKey} from './units';

// The catalog lists the Talmud's tractates without their orders. Each order
// starts at one of these tractates, in both Talmuds.
const TALMUD_BOOK_KEYS = ['bavli', 'yerushalmi'];
const ORDER_BY_FIRST_TRACTATE = new Map([
  ['berakhot', 'zeraim'],
  ['shabbat', 'moed'],
  ['yevamot', 'nashim'],
  ['bava-kamma', 'nezikin'],
  ['zevachim', 'kodashim'],
  ['niddah', 'tohorot'],
]);

const TRACTATE_DEPTH_BY_BOOK_KEY = new Map([
  ['bavli', 1],
  ['yerushalmi', 1],
  ['mishnah', 2],
]);

// Fewer branches than this take less room than the control that would show them.
const MIN_EARLIER_BRANCH_COUNT = 3;

export function hasTractates(bookKey) {
  return TRACTATE_DEPTH_BY_BOOK_KEY.has(bookKey);
}

export function isTractate({key}) {
  return (
    TRACTATE_DEPTH_BY_BOOK_KEY.get(getBookKey(key)) ===
    key.split('/').length - 1
  );
}

function createTalmudSections([, ...tractates]) {
  const sections = [];
  for (const tractate of tractates) {
    const order = ORDER_BY_FIRST_TRACTATE.get(tractate.key.split('/')[1]);
    if (order || sections.length === 0) {
      sections.push({key: `order:${order}`, order, branches: []});
    }
    if (tractate.is_listed) {
      sections[sections.length - 1].branches.push(tractate);
    }
  }
  return sections.filter((section) => section.branches.length > 0);
}

function createTreeSections(outline, leavesByBranchKey) {
  const listedBranches = outline.filter((branch) => branch.is_listed);
  const parentKeys = new Set(outline.map((branch) => branch.parent_key));
  const pathsByKey = new Map();
  const sections = [];
  for (const branch of listedBranches) {
    const parentPath = pathsByKey.get(branch.parent_key);
    const path = parentPath ? [...parentPath, branch.label_he] : [];
    pathsByKey.set(branch.key, path);
    const lastSection = sections[sections.length - 1];
    if (parentKeys.has(branch.key)) {
      const leaves = leavesByBranchKey[branch.key];
      sections.push({
        key: branch.key,
        parent: branch,
        path,
        leaves,
        branches: [],
      });
    } else if (lastSection?.parent?.key === branch.parent_key) {
      lastSection.branches.push(branch);
    } else {
      sections.push({
        key: branch.key,
        path: parentPath ?? [],
        branches: [branch],
      });
    }
  }
  return sections.filter(
    ({branches, leaves}) => branches.length > 0 || leaves.length > 0,
  );
}

/**
 * Flattens a book's tree to sections of listed branches that have only leaves.
 * A section is named by `order` or by `path`; `leaves` are those directly under
 * its `parent`.
 *
 * @returns {{key: string, branches: object[], order?: string, path?: string[], parent?: object, leaves?: object[]}[]}
 */
export function createBookSections(outline, leavesByBranchKey) {
  return TALMUD_BOOK_KEYS.includes(outline[0].key)
    ? createTalmudSections(outline)
    : createTreeSections(outline, leavesByBranchKey);
}

/** Groups numbered leaves in rows of `columnCount`. A named leaf fills a row. */
function createLeafRows(leaves, columnCount) {
  const rows = [];
  for (const leaf of leaves) {
    const type = leaf.number === null ? 'namedLeaf' : 'grid';
    const lastRow = rows[rows.length - 1];
    if (
      type === 'grid' &&
      lastRow?.type === 'grid' &&
      lastRow.leaves.length < columnCount
    ) {
      lastRow.leaves.push(leaf);
    } else {
      rows.push({type, key: leaf.key, leaves: [leaf]});
    }
  }
  return rows;
}

/**
 * Returns the list rows of `sections`. The rows of a section after its title
 * form one card, whose edges `isCardStart` and `isCardEnd` mark.
 *
 * @param {Set<string>} options.expandedKeys Branches whose leaves have rows.
 */
export function createBookRows(
  sections,
  {leavesByBranchKey, expandedKeys, columnCount},
) {
  return sections.flatMap((section) => {
    const cardRows = [
      ...createLeafRows(section.leaves ?? [], columnCount),
      ...section.branches.flatMap((branch) => {
        const isExpanded = expandedKeys.has(branch.key);
        const leaves = isExpanded ? leavesByBranchKey[branch.key] : [];
        return [
          {type: 'branch', key: branch.key, branch, isExpanded},
          ...createLeafRows(leaves, columnCount),
        ];
      }),
    ];
    return [
      {type: 'section', key: `section:${section.key}`, section},
      ...cardRows.map((row, index) => ({
        ...row,
        isCardStart: index === 0,
        isCardEnd: index === cardRows.length - 1,
        isGroupEnd: (cardRows[index + 1]?.type ?? 'branch') === 'branch',
      })),
    ];
  });
}

/**
 * Omits the branches before `branchKey` except the one next to it in its
 * section, so that a long book can open at the learner's position.
 */
export function omitEarlierBranches(sections, branchKey) {
  const isTarget = (branch) => branch?.key === branchKey;
  const sectionIndex = sections.findIndex(
    (section) => isTarget(section.parent) || section.branches.some(isTarget),
  );
  const branchIndex = sections
    .flatMap((section) => [
      ...(section.leaves?.length ? [section.parent] : []),
      ...section.branches,
    ])
    .findIndex(isTarget);
  if (branchIndex < MIN_EARLIER_BRANCH_COUNT) {
    return sections;
  }
  const [section, ...laterSections] = sections.slice(sectionIndex);
  const firstIndex = section.branches.findIndex(isTarget) - 1;
  return [
    firstIndex > 0
      ? {...section, leaves: [], branches: section.branches.slice(firstIndex)}
      : section,
    ...laterSections,
  ];
}

/** Returns the keys of the listed units from `firstSeq` through `lastSeq` of a loaded book. */
export function listUnitKeys(tree, firstSeq, lastSeq) {
  return Array.from({length: lastSeq - firstSeq + 1}, (_, index) =>
    tree.getUnit(firstSeq + index),
  )
    .filter((unit) => unit.isListed)
    .map((unit) => unit.key);
}

/** The text of a numbered leaf's grid cell: "כא" for "דף כ״א". */
export function formatCellText(leaf) {
  return leaf.label_he.replace(/^\S+ |[׳״]/g, '');
}

/**
 * The accessible name of a leaf's cell, such as "דף כא (21)": the visible text
 * for voice control, and digits because speech reads bare letters as a word.
 */
export function formatLeafName(leaf) {
  if (leaf.number === null) {
    return leaf.label_he;
  }
  const numbers = [...new Set([leaf.number, leaf.last_number])].join('–');
  return `${leaf.label_he.replace(/[׳״]/g, '')} (${numbers})`;
}
