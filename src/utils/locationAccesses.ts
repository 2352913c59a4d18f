import { startOfDay } from 'date-fns/startOfDay';
import type { LocationAccessRead } from '../api/generatedApi';

export interface AccessDay {
  dayStart: number;
  data: LocationAccessRead[];
}

/** Merges the server's hourly entries into one per local day, reader and context, newest first. */
export function groupAccessesByDay(
  accesses: LocationAccessRead[],
): AccessDay[] {
  const days = new Map<number, Map<string, LocationAccessRead>>();
  const newestFirst = [...accesses].sort(
    (first, second) =>
      Date.parse(second.lastReadAt) - Date.parse(first.lastReadAt),
  );
  for (const access of newestFirst) {
    const dayStart = startOfDay(access.lastReadAt).getTime();
    const entries = days.get(dayStart) ?? new Map<string, LocationAccessRead>();
    const key = `${access.staff?.id}:${access.context}`;
    const later = entries.get(key);
    entries.set(
      key,
      later
        ? {
            ...later,
            firstReadAt: access.firstReadAt,
            readCount: later.readCount + access.readCount,
          }
        : access,
    );
    days.set(dayStart, entries);
  }
  return [...days].map(([dayStart, entries]) => ({
    dayStart,
    data: [...entries.values()],
  }));
}
