/** Starts `count` calls at once and returns their results. */
export function runConcurrently(count, call) {
  return Promise.all(Array.from({ length: count }, (_value, index) => call(index)));
}

/** Concurrent requests finish in any order, so a test compares their HTTP statuses sorted. */
export function getSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}
