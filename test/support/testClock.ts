/** A clock that runs at normal speed from `startTime` and can be moved. */
export function createTestClock(startTime) {
  let offsetMs = new Date(startTime).getTime() - Date.now();
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceSeconds(seconds) {
      offsetMs += seconds * 1000;
    },
  };
}
