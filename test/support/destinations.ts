import { refreshCountryContent } from '../../src/store/thunks/contentThunks';
import { CONTENT_RESOURCES } from '../../src/utils/countryContent';

export function buildRisk(overrides = {}) {
  return {
    countryCode: 'KE',
    level: 3,
    summary: 'Use booked transport.',
    sections: [
      { title: 'Security', body: 'Do not walk after dark.' },
      { title: 'Health', body: 'Drink sealed water.' },
    ],
    emergencyNumbers: [{ label: 'Police', number: '999' }],
    updatedAt: '2027-01-02T12:00:00Z',
    ...overrides,
  };
}

export function buildAdvice(overrides = {}) {
  return {
    countryCode: 'KE',
    parts: [
      {
        title: 'Warnings',
        body: 'See [the regions](https://advice.example/ke/regional-risks#north).',
      },
      { title: 'Regional risks', body: 'Avoid the border.' },
    ],
    publisher: 'Foreign Ministry',
    sourceUrl: 'https://advice.example/ke',
    mapUrl: null,
    attribution: null,
    warnings: [],
    latestChange: null,
    publicUpdatedAt: '2027-01-05T12:00:00Z',
    fetchedAt: '2027-01-12T12:00:00Z',
    ...overrides,
  };
}

let etagCount = 0;

/** Serves `data` under a new ETag, and 304 to a request that has it. */
export function serveWithEtag(phone, path, data) {
  const etag = `"${++etagCount}"`;
  phone.api.handleRoute(`GET ${path}`, ({ headers }) =>
    headers['If-None-Match'] === etag
      ? { status: 304 }
      : { data, headers: { etag } },
  );
}

export function serveCountry(phone, countryCode, overrides = {}) {
  const bodies = {
    risk: buildRisk({ countryCode }),
    advice: buildAdvice({ countryCode }),
    places: { items: [] },
    areas: { items: [] },
    ...overrides,
  };
  for (const [resource, body] of Object.entries(bodies)) {
    serveWithEtag(phone, `/countries/${countryCode}/${resource}`, body);
  }
}

export async function cacheCountry(phone, countryCode, overrides = {}) {
  serveCountry(phone, countryCode, overrides);
  for (const resource of CONTENT_RESOURCES) {
    await phone.dispatchAction(refreshCountryContent(countryCode, resource));
  }
}
