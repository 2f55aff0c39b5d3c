import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { FieldRuleError } from '../../platform/http/api-error.ts';
import type { Dictionary } from './dictionary.ts';

export function isSameName(left: string, right: string): boolean {
  return normalizeName(left) === normalizeName(right);
}

function findEntryByName({ search }: Dictionary, name: string): OperatorEntry | undefined {
  return search.findByName(name).find((entry) => isSameName(entry.name, name));
}

function findEntryByAlias({ search }: Dictionary, name: string): OperatorEntry | undefined {
  return search
    .findByName(name)
    .find((entry) => entry.aliases.some((alias) => isSameName(alias, name)));
}

/** Includes `entry` itself. */
function listAncestorIds(dictionary: Dictionary, entry: OperatorEntry): string[] {
  // Iterating a Set also visits the values that the loop adds.
  const ancestors = new Set([entry]);
  for (const { parentName } of ancestors) {
    const parent = parentName && findEntryByName(dictionary, parentName);
    if (parent) {
      ancestors.add(parent);
    }
  }
  return Array.from(ancestors, ({ id }) => id);
}

export function listChildEntries({ entries }: Dictionary, parent: OperatorEntry): OperatorEntry[] {
  const name = normalizeName(parent.name);
  return entries.filter(
    ({ id, parentName }) => parentName && id !== parent.id && normalizeName(parentName) === name,
  );
}

export function assertUniqueName(dictionary: Dictionary, name: string): void {
  if (findEntryByName(dictionary, name)) {
    throw new FieldRuleError('name', 'DICTIONARY_NAME_TAKEN', `an entry named ${name} exists`);
  }
}

/** Returns the name of the entry that `parentName` refers to. It cannot descend from `entry`. */
export function resolveParentName(
  dictionary: Dictionary,
  entry: OperatorEntry,
  parentName: string,
): string {
  const parent =
    findEntryByName(dictionary, parentName) ?? findEntryByAlias(dictionary, parentName);
  if (!parent || listAncestorIds(dictionary, parent).includes(entry.id)) {
    throw new FieldRuleError(
      'parentName',
      'DICTIONARY_PARENT_INVALID',
      `parentName must name another entry that is not a kind of ${entry.name}, received ${parentName}`,
    );
  }
  return parent.name;
}
