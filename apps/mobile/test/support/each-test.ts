let complaints;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12), advanceTimers: true });
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      // The store syncs on its own timers, outside any `act`.
      if (!/not wrapped in act|not configured to support act/.test(String(words[0])))
        complaints.push(words.join(' '));
    });
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect(complaints).toEqual([]);
});
