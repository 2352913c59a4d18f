import type {
  AdviceRead,
  AreaRead,
  PlaceRead,
  RiskRead,
} from '../api/generatedApi';

/** What is cached for each country. null means that the server has no such document. */
export interface CountryContent {
  risk: RiskRead | null;
  advice: AdviceRead | null;
  places: PlaceRead[];
  areas: AreaRead[];
}

export type ContentResource = keyof CountryContent;
export type ContentData = CountryContent[ContentResource];

export const CONTENT_RESOURCES: ContentResource[] = [
  'risk',
  'places',
  'areas',
  'advice',
];

export interface ContentId {
  countryCode: string;
  resource: ContentResource;
}

/** Values by country code and then by resource. */
export type ContentTable<Value> = Partial<
  Record<string, Partial<Record<ContentResource, Value>>>
>;
