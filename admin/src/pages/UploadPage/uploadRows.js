import {getErrorMessage} from '../../localization/errorMessages';

/**
 * @typedef {object} UploadRow
 * @property {string} name The file's relative path; identifies the row.
 * @property {File} file
 * @property {'audio'|'pdf'|null} kind Null for an unsupported file.
 * @property {{id: string, path_he: string}|null} unit
 * @property {object[]} candidates Units that an ambiguous name could mean.
 * @property {{sha256: string, byte_count: number, is_published: boolean}|null} stored The unit's current file.
 * @property {'idle'|'queued'|'uploading'|'uploaded'|'skipped'|'failed'} phase
 */

const PROBLEM_STATES = [
  'unsupported',
  'unmatched',
  'ambiguous',
  'duplicate',
  'failed',
];
const nameCollator = new Intl.Collator('he', {numeric: true});
const ARRIVED_STATES = ['uploaded', 'skipped'];

/** The relative path of a dropped or chosen file, without a leading `/` or `./`. */
export function getRelativePath(file) {
  return (file.webkitRelativePath || file.path || file.name).replace(
    /^\.?\//,
    '',
  );
}

/** Adds the matched files to `rows`. A file replaces the row that has its name. */
export function mergeMatches(rows, files, matches) {
  const rowsByName = new Map(rows.map((row) => [row.name, row]));
  matches.forEach(
    ({file_name: name, status, kind, unit, candidates, stored}, index) => {
      if (status !== 'ignored') {
        rowsByName.set(name, {
          name,
          file: files[index],
          kind,
          unit,
          candidates,
          stored,
          phase: 'idle',
        });
      }
    },
  );
  return [...rowsByName.values()].sort((first, second) =>
    nameCollator.compare(first.name, second.name),
  );
}

const getTargetKey = (row) => `${row.unit?.id}/${row.kind}`;

function getRowState(row, pendingCountsByTarget) {
  if (row.phase !== 'idle') {
    return row.phase;
  }
  if (row.kind === null) {
    return 'unsupported';
  }
  if (row.unit === null) {
    return row.candidates.length > 0 ? 'ambiguous' : 'unmatched';
  }
  return pendingCountsByTarget.get(getTargetKey(row)) > 1
    ? 'duplicate'
    : 'ready';
}

/** Returns the rows with their `state`, grouped for display and for the upload. */
export function groupRows(rows) {
  const pendingCountsByTarget = new Map();
  for (const row of rows.filter(({phase}) =>
    ['idle', 'queued', 'uploading'].includes(phase),
  )) {
    const targetKey = getTargetKey(row);
    pendingCountsByTarget.set(
      targetKey,
      (pendingCountsByTarget.get(targetKey) ?? 0) + 1,
    );
  }
  const all = rows.map((row) => ({
    ...row,
    state: getRowState(row, pendingCountsByTarget),
  }));
  const filterByStates = (states) =>
    all.filter((row) => states.includes(row.state));
  return {
    all,
    problems: filterByStates(PROBLEM_STATES),
    ready: filterByStates(['ready']),
    active: filterByStates(['queued', 'uploading']),
    failed: filterByStates(['failed']),
    arrived: filterByStates(ARRIVED_STATES),
  };
}

// The browser refuses to read a file that was moved or changed after it was chosen.
function readFile(file) {
  return file.arrayBuffer().catch((cause) => {
    throw new Error(getErrorMessage('file_unreadable'), {cause});
  });
}

/** True when the server already has exactly this file for the row's unit. */
export async function isAlreadyStored({file, stored}) {
  if (stored?.byte_count !== file.size) {
    return false;
  }
  const digest = await crypto.subtle.digest('SHA-256', await readFile(file));
  const hexDigest = Array.from(new Uint8Array(digest), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return hexDigest === stored.sha256;
}
