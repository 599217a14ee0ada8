import {
  getRelativePath,
  groupRows,
  isAlreadyStored,
  mergeMatches,
} from '../../admin/src/pages/UploadPage/uploadRows';

const UNIT = {id: 'unit-1', path_he: 'ברכות › דף י״ב'};

function createMatch(fileName, changes) {
  return {
    file_name: fileName,
    status: 'matched',
    kind: 'audio',
    unit: UNIT,
    candidates: [],
    stored: null,
    ...changes,
  };
}

function createRows(matches, existingRows = []) {
  return mergeMatches(
    existingRows,
    matches.map(() => ({size: 1})),
    matches,
  );
}

const getStates = (rows) => groupRows(rows).all.map((row) => row.state);

test.each([
  [{webkitRelativePath: 'berakhot/12.mp3', name: '12.mp3'}],
  [{webkitRelativePath: '', path: '/berakhot/12.mp3', name: '12.mp3'}],
  [{path: './berakhot/12.mp3', name: '12.mp3'}],
])('the relative path of %j keeps its directory', (file) => {
  expect(getRelativePath(file)).toBe('berakhot/12.mp3');
});

test('an ignored file gets no row', () => {
  expect(createRows([createMatch('.DS_Store', {status: 'ignored'})])).toEqual(
    [],
  );
});

test('a file with an existing name replaces its failed row', () => {
  const failedRows = createRows([createMatch('12.mp3')]).map((row) => ({
    ...row,
    phase: 'failed',
  }));

  expect(getStates(createRows([createMatch('12.mp3')], failedRows))).toEqual([
    'ready',
  ]);
});

test('two recordings of one unit are both held back', () => {
  expect(
    getStates(createRows([createMatch('12.mp3'), createMatch('12.m4a')])),
  ).toEqual(['duplicate', 'duplicate']);
});

test('a recording and a PDF of one unit are both ready', () => {
  const rows = createRows([
    createMatch('12.mp3'),
    createMatch('12.pdf', {kind: 'pdf'}),
  ]);

  expect(getStates(rows)).toEqual(['ready', 'ready']);
});

test('a file with candidate units is ambiguous', () => {
  expect(
    getStates(
      createRows([createMatch('12.mp3', {unit: null, candidates: [UNIT]})]),
    ),
  ).toEqual(['ambiguous']);
});

test('a file that can no longer be read fails with a Hebrew message', async () => {
  const file = {
    size: 1,
    arrayBuffer: () => Promise.reject(new Error('NotReadableError')),
  };

  await expect(
    isAlreadyStored({file, stored: {byte_count: 1}}),
  ).rejects.toThrow('אי אפשר לקרוא את הקובץ');
});
