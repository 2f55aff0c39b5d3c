import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
// A quoted class list after `className=`, a `...Class` name or `clsx(`.
const CLASS_LIST_PATTERN =
  /(?:[cC]lassName=|(?:Class|CLASS)(?::| =)\s+|clsx\(\s*)['"]([^'"]+)['"]/g;

/** Lists the Tailwind classes that the app's source applies unconditionally. */
export function listClassNames() {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  const classNames = [...source.matchAll(CLASS_LIST_PATTERN)].flatMap(([, classList = '']) =>
    classList.split(' '),
  );
  return [...new Set(classNames)];
}
