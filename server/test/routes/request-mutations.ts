import fc from 'fast-check';
import {
  createBodyValueArbitrary,
  createPathValueArbitrary,
  createQueryValueArbitrary,
  listInvalidValues,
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

function listPathFields({ id, params }) {
  const fields = [{ path: ['id'], value: id }, ...listNestedFields(params, ['params']).slice(1)];
  return fields.filter((field) => field.value);
}

function listQueryFields({ querySchema }, { query }) {
  return querySchema
    ? listNestedFields(addOptionalFields(querySchema, query), ['query']).slice(1)
    : [];
}

function listBodyFields({ bodySchema }, { body }) {
  return bodySchema ? listNestedFields(addOptionalFields(bodySchema, body), ['body']) : [];
}

/** Returns an arbitrary of `{path, value}` for each field of a valid request. */
export function listMutationArbitraries(route, request) {
  return [
    ...toMutationArbitraries(listPathFields(request), createPathValueArbitrary),
    ...toMutationArbitraries(listQueryFields(route, request), createQueryValueArbitrary),
    ...toMutationArbitraries(listBodyFields(route, request), createBodyValueArbitrary),
    ...(route.querySchema ? [createPrototypeKeyMutation('query')] : []),
    ...(route.bodySchema ? [createPrototypeKeyMutation('body')] : []),
  ];
}

/** Returns each `{path, value}` that the route must refuse, judged without its schemas. */
export function listInvalidMutations(route, request) {
  return [
    ...listPathFields(request).map(({ path }) => ({ path, value: '!' })),
    ...listQueryFields(route, request).map(({ path }) => ({ path, value: ['duplicate', 'key'] })),
    ...listBodyFields(route, request).flatMap(({ path, value: validValue }) =>
      listInvalidValues(validValue).map((value) => ({ path, value })),
    ),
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
