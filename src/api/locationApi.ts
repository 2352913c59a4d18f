import type { AppDispatch } from '../store/types';
import { callApi } from './callApi';
import {
  api,
  type ListLocationsApiArg,
  type LocationAccessRead,
  type LocationPointRead,
} from './generatedApi';
import type { ApiResult } from './parseResponse';

const PAGE_SIZE = 1000;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

async function fetchAllPages<Item>(
  fetchPage: (page: {
    cursor?: string;
    limit: number;
  }) => Promise<ApiResult<Page<Item>>>,
): Promise<ApiResult<Item[]>> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data, error } = await fetchPage({ cursor, limit: PAGE_SIZE });
    if (error) {
      return { error };
    }
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return { data: items };
}

/** Queries that join the pages of a list. The 30-day retention bounds their size. */
export const locationApi = api.injectEndpoints({
  endpoints: build => ({
    listAllLocations: build.query<
      LocationPointRead[],
      Pick<ListLocationsApiArg, 'since' | 'before'>
    >({
      queryFn: (range, { dispatch }) =>
        fetchAllPages(page =>
          (dispatch as AppDispatch)(
            callApi('listLocations', { ...range, ...page }),
          ),
        ),
    }),
    listAllLocationAccesses: build.query<LocationAccessRead[], void>({
      queryFn: (_argument, { dispatch }) =>
        fetchAllPages(page =>
          (dispatch as AppDispatch)(callApi('listLocationAccesses', page)),
        ),
    }),
  }),
});
