import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { FieldRuleError } from '../../platform/http/api-error.ts';

export function canBeBulky(entry: OperatorEntry): boolean {
  return [entry, ...entry.conditions].some(({ wasteType }) => wasteType === 'bulky');
}

/** A name wins over another entry's alias. */
function findByNameOrAlias(entries: OperatorEntry[], name: string): OperatorEntry | undefined {
  const normalizedName = normalizeName(name);
  const isSameName = (otherName: string): boolean => normalizeName(otherName) === normalizedName;
  return (
    entries.find((entry) => isSameName(entry.name)) ??
    entries.find((entry) => entry.aliases.some(isSameName))
  );
}

export function listChildEntries(entries: OperatorEntry[], parent: OperatorEntry): OperatorEntry[] {
  const name = normalizeName(parent.name);
  return entries.filter(({ parentName }) => parentName && normalizeName(parentName) === name);
}

export function assertUniqueName(otherEntries: OperatorEntry[], name: string): void {
  const normalizedName = normalizeName(name);
  if (otherEntries.some((entry) => normalizeName(entry.name) === normalizedName)) {
    throw new FieldRuleError('name', 'DICTIONARY_NAME_TAKEN', `an entry named ${name} exists`);
  }
}

/** Returns the name of the entry that `parentName` refers to. It cannot descend from `entry`. */
export function resolveParentName(
  otherEntries: OperatorEntry[],
  entry: OperatorEntry,
  parentName: string,
): string {
  // Iterating a Set also visits the values that the loop adds.
  const subtree = new Set([entry]);
  for (const ancestor of subtree) {
    listChildEntries(otherEntries, ancestor).forEach((child) => subtree.add(child));
  }
  const parent = findByNameOrAlias(otherEntries, parentName);
  if (!parent || subtree.has(parent)) {
    throw new FieldRuleError(
      'parentName',
      'DICTIONARY_PARENT_INVALID',
      `parentName must name another entry that is not a kind of ${entry.name}, received ${parentName}`,
    );
  }
  return parent.name;
}
