import {existsSync} from 'node:fs';
import path from 'node:path';

/** Returns the path of the first of `names` that is on PATH, or undefined. */
export function findExecutable(names) {
  const directories = process.env.PATH.split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
}
