import fc from 'fast-check';
import {
  createBodyValueArbitrary,
  createPathValueArbitrary,
  createQueryValueArbitrary,
  prototypeNameArbitrary,
} from './malformed-values.ts';

/** Returns `value` and everything nested in it, each with the keys that lead to it. */
function listNestedFields(value, path) {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  return [
    { path, value },
    ...entries.flatMap(([key, child]) => listNestedFields(child, [...path, key])),
  ];
}

/** Adds the optional fields of `schema` that `values` leaves out. */
function addOptionalFields(schema, values) {
  const optionalEntries = Object.keys(schema.shape).map((key) => [key, undefined]);
  return { ...Object.fromEntries(optionalEntries), ...values };
}

function toMutationArbitraries(fields, createValueArbitrary) {
  return fields.map(({ path, value }) =>
    fc.record({ path: fc.constant(path), value: createValueArbitrary(path.at(-1), value) }),
  );
}

function createPrototypeKeyMutation(part) {
  return prototypeNameArbitrary.map((name) => ({ path: [part, name], value: 'text' }));
}

function listPathMutations({ id, params }) {
  const fields = [{ path: ['id'], value: id }, ...listNestedFields(params, ['params']).slice(1)];
  return toMutationArbitraries(
    fields.filter((field) => field.value),
    createPathValueArbitrary,
  );
}

function listQueryMutations({ querySchema }, { query }) {
  if (!querySchema) {
    return [];
  }
  const fields = listNestedFields(addOptionalFields(querySchema, query), ['query']).slice(1);
  return [
    ...toMutationArbitraries(fields, createQueryValueArbitrary),
    createPrototypeKeyMutation('query'),
  ];
}

function listBodyMutations({ bodySchema }, { body }) {
  if (!bodySchema) {
    return [];
  }
  const fields = listNestedFields(addOptionalFields(bodySchema, body), ['body']);
  return [
    ...toMutationArbitraries(fields, createBodyValueArbitrary),
    createPrototypeKeyMutation('body'),
  ];
}

/** Returns an arbitrary of `{path, value}` for each field of a valid request. */
export function listMutationArbitraries(route, request) {
  return [
    ...listPathMutations(request),
    ...listQueryMutations(route, request),
    ...listBodyMutations(route, request),
  ];
}

/** Returns a copy of `target` that has `value` at `path`. */
export function applyMutation(target, { path, value }) {
  if (path.length === 0) {
    return value;
  }
  const [key, ...childPath] = path;
  const child = applyMutation(target?.[key], { path: childPath, value });
  return Array.isArray(target) ? target.with(Number(key), child) : { ...target, [key]: child };
}
