import type { AppThunk } from '../store/types';
import type { ContentData, ContentId } from '../utils/countryContent';
import { callApi } from './callApi';
import type { ApiResult } from './parseResponse';

const ENDPOINT_NAMES = {
  risk: 'getRisk',
  advice: 'getAdvice',
  places: 'listPlaces',
  areas: 'listAreas',
} as const;

/** These error codes mean that the country has no such document. That result is cached too. */
const NO_DOCUMENT_ERROR_CODES = ['not_assessed', 'no_advice'];

/** Requests one resource of a country. If `cachedEtag` is current, the error is `not_modified`. */
export function requestContent(
  { countryCode, resource }: ContentId,
  cachedEtag: string | undefined,
): AppThunk<Promise<ApiResult<{ data: ContentData; etag?: string }>>> {
  return async dispatch => {
    const result = await dispatch(
      callApi(ENDPOINT_NAMES[resource], {
        code: countryCode,
        'If-None-Match': cachedEtag,
      }),
    );
    if (result.error) {
      return NO_DOCUMENT_ERROR_CODES.includes(result.error.code)
        ? { data: { data: null } }
        : result;
    }
    const { etag, ...body } = result.data;
    return { data: { data: 'items' in body ? body.items : body, etag } };
  };
}
