/** Starts `count` calls at once and returns their results. */
export function runConcurrently(count, call) {
  return Promise.all(Array.from({ length: count }, (_value, index) => call(index)));
}
