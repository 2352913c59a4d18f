beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-13T09:41:00Z'));
});

afterEach(() => {
  jest.clearAllTimers();
});
