import {countCharacters, normalizeInput} from './textInput';

export const MAX_NOTE_LENGTH = 500;

/** Returns `note` as it is stored: one line, without control characters. */
export function normalizeNote(note) {
  return normalizeInput(note.replace(/[^ -~\u00a0-\uffff]/g, ' '));
}

export function isValidNote(note) {
  return countCharacters(normalizeNote(note)) <= MAX_NOTE_LENGTH;
}
