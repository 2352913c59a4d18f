import { groupAccessesByDay } from '../../src/utils/locationAccesses';

function buildAccess(staffId, day, hour) {
  const time = new Date(2027, 0, day, hour).toISOString();
  return {
    staff: { id: staffId },
    context: 'alert',
    firstReadAt: time,
    lastReadAt: time,
    readCount: 2,
  };
}

test('the entries of one reader on one day are merged', () => {
  const [morning, evening] = [
    buildAccess('daniel', 5, 8),
    buildAccess('daniel', 5, 20),
  ];

  const [{ data }] = groupAccessesByDay([morning, evening]);

  expect(data).toMatchObject([
    {
      firstReadAt: morning.firstReadAt,
      lastReadAt: evening.lastReadAt,
      readCount: 4,
    },
  ]);
});

test('days and readers stay separate, newest first', () => {
  const days = groupAccessesByDay([
    buildAccess('daniel', 4, 23),
    buildAccess('daniel', 5, 0),
    buildAccess('priya', 5, 1),
  ]);

  expect(days.map(({ data }) => data.map(({ staff }) => staff.id))).toEqual([
    ['priya', 'daniel'],
    ['daniel'],
  ]);
});
