/** Makes Date.now return timestamp in each test of a file. Timers stay real. */
export function fixDateForTests(timestamp: string): void {
  beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(timestamp));
  });
}
