import pLimit from 'p-limit';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useLogoutIfAccessDenied} from 'react-admin';

import {sendRequest} from '../../api/client';
import {useApiAction} from '../../api/hooks';
import {uploadLessonFile} from '../../api/uploadFile';
import {
  getRelativePath,
  groupRows,
  isAlreadyStored,
  mergeMatches,
} from './uploadRows';

const limitConcurrency = pLimit(3);

export function useUploadQueue(bookId, edition) {
  const [rows, setRows] = useState([]);
  const abortControllerRef = useRef(new AbortController());
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  const groups = useMemo(() => groupRows(rows), [rows]);

  useEffect(() => () => abortControllerRef.current.abort(), []);

  const matching = useApiAction(async (files) => {
    const matches = await sendRequest(
      'POST',
      '/admin/books/{id}/file-matches',
      {
        params: {path: {id: bookId}},
        body: {edition, file_names: files.map(getRelativePath)},
      },
    );
    setRows((currentRows) => mergeMatches(currentRows, files, matches));
  });

  function updateRows(isAffected, changes) {
    setRows((currentRows) =>
      currentRows.map((row) => (isAffected(row) ? {...row, ...changes} : row)),
    );
  }

  function updateRow(name, changes) {
    updateRows((row) => row.name === name, changes);
  }

  async function uploadRow(row, signal) {
    try {
      signal.throwIfAborted();
      updateRow(row.name, {phase: 'uploading', progress: 0, file: row.file});
      if (await isAlreadyStored(row)) {
        updateRow(row.name, {phase: 'skipped'});
        return;
      }
      signal.throwIfAborted();
      const onProgress = (progress) => updateRow(row.name, {progress});
      await uploadLessonFile({
        unitId: row.unit.id,
        edition,
        kind: row.kind,
        file: row.file,
        signal,
        onProgress,
      });
      updateRow(row.name, {phase: 'uploaded'});
    } catch (error) {
      if (!signal.aborted) {
        updateRow(row.name, {phase: 'failed', error});
        await logoutIfAccessDenied(error);
      }
    }
  }

  function uploadRows(selectedRows) {
    const names = new Set(selectedRows.map((row) => row.name));
    const {signal} = abortControllerRef.current;
    updateRows((row) => names.has(row.name), {phase: 'queued'});
    selectedRows.forEach((row) => limitConcurrency(uploadRow, row, signal));
  }

  function stopUploads() {
    abortControllerRef.current.abort();
    abortControllerRef.current = new AbortController();
    updateRows((row) => ['queued', 'uploading'].includes(row.phase), {
      phase: 'idle',
    });
  }

  /** Points a row at the unit that the editor chose, noting the file that it would replace. */
  async function assignUnit(row, unit) {
    const query = {unit_id: unit.id, edition};
    const {
      items: [lesson],
    } = await sendRequest('GET', '/admin/lessons', {params: {query}});
    const storedPath = lesson?.[`${row.kind}_path`];
    const stored = storedPath
      ? {
          sha256: storedPath.split('.')[0],
          byte_count: lesson[`${row.kind}_bytes`],
          is_published: lesson.status === 'published',
        }
      : null;
    updateRow(row.name, {unit, stored, phase: 'idle'});
  }

  return {
    groups,
    isMatching: matching.isPending,
    addFiles: matching.mutate,
    uploadRows,
    stopUploads,
    assignUnit,
    replaceFile: (row, file) => uploadRows([{...row, file}]),
    removeRow: ({name}) =>
      setRows((currentRows) => currentRows.filter((row) => row.name !== name)),
    clearRows: () => setRows([]),
  };
}
