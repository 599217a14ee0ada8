import fs from 'node:fs';
import path from 'node:path';

export function getProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return fs.readFileSync(getProjectPath(relativePath), 'utf8');
}
