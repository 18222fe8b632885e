/** Resolves to the error code of `request`, or to "OK". */
export function getOutcome(request) {
  return request.then(
    () => 'OK',
    (error) => error.code ?? Promise.reject(error),
  );
}

/** Returns the number of `requests` with each outcome. */
export async function countOutcomes(requests) {
  const counts = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function countConcurrentOutcomes(requestCount, sendRequest) {
  return countOutcomes(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}
