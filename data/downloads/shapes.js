import {isEdition} from '../catalog/shapes';
import {
  arrayOf,
  isBoolean,
  isCount,
  isNumber,
  isPositive,
  isString,
  nullable,
  objectOf,
  oneOf,
} from '../storage/shapes';

const FILE_FIELDS = {path: isString, byteCount: isCount};
const isAudioFile = objectOf({
  ...FILE_FIELDS,
  kind: oneOf('audio'),
  durationSeconds: isPositive,
});
const isPdfFile = objectOf({...FILE_FIELDS, kind: oneOf('pdf')});

function isLessonFiles(files) {
  return (
    Array.isArray(files) &&
    (files.length === 0 || (isAudioFile(files[0]) && isPdfFile(files[1])))
  );
}

export const isItem = objectOf({
  id: isString,
  unitKey: isString,
  edition: isEdition,
  title: nullable(isString),
  seq: isCount,
  files: isLessonFiles,
  savedFiles: arrayOf((file) => isAudioFile(file) || isPdfFile(file)),
  isManual: isBoolean,
  addedAtMs: isNumber,
  state: oneOf('queued', 'downloading', 'done', 'failed'),
  errorCode: nullable(isString),
  failureCount: isCount,
  retryAtMs: nullable(isNumber),
});
