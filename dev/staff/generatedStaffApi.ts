import { baseApi as api } from "../../src/api/baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    createInvitations: build.mutation<
      CreateInvitationsApiResponse,
      CreateInvitationsApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/invitations`,
        method: "POST",
        body: queryArg.invitationsCreate,
      }),
    }),
    importInvitations: build.mutation<
      ImportInvitationsApiResponse,
      ImportInvitationsApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/invitations/import`,
        method: "POST",
        body: queryArg.bodyImportInvitations,
      }),
    }),
    deactivateTraveller: build.mutation<
      DeactivateTravellerApiResponse,
      DeactivateTravellerApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/travellers/${encodeURIComponent(String(queryArg.id))}/deactivate`,
        method: "POST",
      }),
    }),
    listStaffAlerts: build.query<
      ListStaffAlertsApiResponse,
      ListStaffAlertsApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/alerts`,
        params: {
          state: queryArg.state,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getStaffAlert: build.query<GetStaffAlertApiResponse, GetStaffAlertApiArg>({
      query: (queryArg) => ({
        url: `/staff/alerts/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    resolveAlert: build.mutation<ResolveAlertApiResponse, ResolveAlertApiArg>({
      query: (queryArg) => ({
        url: `/staff/alerts/${encodeURIComponent(String(queryArg.id))}/resolve`,
        method: "POST",
      }),
    }),
    listStaffCountries: build.query<
      ListStaffCountriesApiResponse,
      ListStaffCountriesApiArg
    >({
      query: () => ({ url: `/staff/countries` }),
    }),
    getStaffRisk: build.query<GetStaffRiskApiResponse, GetStaffRiskApiArg>({
      query: (queryArg) => ({
        url: `/staff/countries/${encodeURIComponent(String(queryArg.code))}/risk`,
      }),
    }),
    replaceRisk: build.mutation<ReplaceRiskApiResponse, ReplaceRiskApiArg>({
      query: (queryArg) => ({
        url: `/staff/countries/${encodeURIComponent(String(queryArg.code))}/risk`,
        method: "PUT",
        body: queryArg.riskWrite,
      }),
    }),
    deleteRisk: build.mutation<DeleteRiskApiResponse, DeleteRiskApiArg>({
      query: (queryArg) => ({
        url: `/staff/countries/${encodeURIComponent(String(queryArg.code))}/risk`,
        method: "DELETE",
      }),
    }),
    importRisk: build.mutation<ImportRiskApiResponse, ImportRiskApiArg>({
      query: (queryArg) => ({
        url: `/staff/countries/${encodeURIComponent(String(queryArg.code))}/risk/import`,
        method: "POST",
        body: queryArg.bodyImportRisk,
      }),
    }),
    getStaffAdvice: build.query<
      GetStaffAdviceApiResponse,
      GetStaffAdviceApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/countries/${encodeURIComponent(String(queryArg.code))}/advice`,
      }),
    }),
    replaceAdvice: build.mutation<
      ReplaceAdviceApiResponse,
      ReplaceAdviceApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/countries/${encodeURIComponent(String(queryArg.code))}/advice`,
        method: "PUT",
        body: queryArg.document,
        params: {
          allowOtherCountry: queryArg.allowOtherCountry,
        },
      }),
    }),
    deleteAdvice: build.mutation<DeleteAdviceApiResponse, DeleteAdviceApiArg>({
      query: (queryArg) => ({
        url: `/staff/countries/${encodeURIComponent(String(queryArg.code))}/advice`,
        method: "DELETE",
      }),
    }),
    importAdvice: build.mutation<ImportAdviceApiResponse, ImportAdviceApiArg>({
      query: (queryArg) => ({
        url: `/staff/countries/${encodeURIComponent(String(queryArg.code))}/advice/import`,
        method: "POST",
        body: queryArg.bodyImportAdvice,
        params: {
          allowOtherCountry: queryArg.allowOtherCountry,
        },
      }),
    }),
    listAdviceSources: build.query<
      ListAdviceSourcesApiResponse,
      ListAdviceSourcesApiArg
    >({
      query: () => ({ url: `/staff/advice-sources` }),
    }),
    replaceAdviceSource: build.mutation<
      ReplaceAdviceSourceApiResponse,
      ReplaceAdviceSourceApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/advice-sources/${encodeURIComponent(String(queryArg.code))}`,
        method: "PUT",
        body: queryArg.adviceSourceWrite,
      }),
    }),
    deleteAdviceSource: build.mutation<
      DeleteAdviceSourceApiResponse,
      DeleteAdviceSourceApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/advice-sources/${encodeURIComponent(String(queryArg.code))}`,
        method: "DELETE",
      }),
    }),
    listStaffTravellers: build.query<
      ListStaffTravellersApiResponse,
      ListStaffTravellersApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/travellers`,
        params: {
          email: queryArg.email,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listStaffTravellerLocations: build.query<
      ListStaffTravellerLocationsApiResponse,
      ListStaffTravellerLocationsApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/travellers/${encodeURIComponent(String(queryArg.id))}/locations`,
        params: {
          since: queryArg.since,
          before: queryArg.before,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listStaffThreads: build.query<
      ListStaffThreadsApiResponse,
      ListStaffThreadsApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/threads`,
        params: {
          kind: queryArg.kind,
          userId: queryArg.userId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listThreadMessages: build.query<
      ListThreadMessagesApiResponse,
      ListThreadMessagesApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/threads/${encodeURIComponent(String(queryArg.id))}/messages`,
        params: {
          since: queryArg.since,
        },
      }),
    }),
    sendStaffMessage: build.mutation<
      SendStaffMessageApiResponse,
      SendStaffMessageApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/threads/${encodeURIComponent(String(queryArg.id))}/messages`,
        method: "POST",
        body: queryArg.staffMessageCreate,
      }),
    }),
    getMetrics: build.query<GetMetricsApiResponse, GetMetricsApiArg>({
      query: () => ({ url: `/staff/metrics` }),
    }),
    listStaffAreas: build.query<
      ListStaffAreasApiResponse,
      ListStaffAreasApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/areas`,
        params: {
          countryCode: queryArg.countryCode,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createArea: build.mutation<CreateAreaApiResponse, CreateAreaApiArg>({
      query: (queryArg) => ({
        url: `/staff/areas`,
        method: "POST",
        body: queryArg.areaCreate,
      }),
    }),
    importAreas: build.mutation<ImportAreasApiResponse, ImportAreasApiArg>({
      query: (queryArg) => ({
        url: `/staff/areas/import`,
        method: "POST",
        body: queryArg.areaUpload,
      }),
    }),
    getArea: build.query<GetAreaApiResponse, GetAreaApiArg>({
      query: (queryArg) => ({
        url: `/staff/areas/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    replaceArea: build.mutation<ReplaceAreaApiResponse, ReplaceAreaApiArg>({
      query: (queryArg) => ({
        url: `/staff/areas/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.areaWrite,
      }),
    }),
    updateArea: build.mutation<UpdateAreaApiResponse, UpdateAreaApiArg>({
      query: (queryArg) => ({
        url: `/staff/areas/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.areaUpdate,
      }),
    }),
    deleteArea: build.mutation<DeleteAreaApiResponse, DeleteAreaApiArg>({
      query: (queryArg) => ({
        url: `/staff/areas/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listStaffPlaces: build.query<
      ListStaffPlacesApiResponse,
      ListStaffPlacesApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/places`,
        params: {
          countryCode: queryArg.countryCode,
          clientId: queryArg.clientId,
          type: queryArg["type"],
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createPlace: build.mutation<CreatePlaceApiResponse, CreatePlaceApiArg>({
      query: (queryArg) => ({
        url: `/staff/places`,
        method: "POST",
        body: queryArg.placeCreate,
      }),
    }),
    importPlaces: build.mutation<ImportPlacesApiResponse, ImportPlacesApiArg>({
      query: (queryArg) => ({
        url: `/staff/places/import`,
        method: "POST",
        body: queryArg.placeUpload,
      }),
    }),
    getPlace: build.query<GetPlaceApiResponse, GetPlaceApiArg>({
      query: (queryArg) => ({
        url: `/staff/places/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    replacePlace: build.mutation<ReplacePlaceApiResponse, ReplacePlaceApiArg>({
      query: (queryArg) => ({
        url: `/staff/places/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.placeWrite,
      }),
    }),
    updatePlace: build.mutation<UpdatePlaceApiResponse, UpdatePlaceApiArg>({
      query: (queryArg) => ({
        url: `/staff/places/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.placeUpdate,
      }),
    }),
    deletePlace: build.mutation<DeletePlaceApiResponse, DeletePlaceApiArg>({
      query: (queryArg) => ({
        url: `/staff/places/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listStaffServices: build.query<
      ListStaffServicesApiResponse,
      ListStaffServicesApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/services`,
        params: {
          clientId: queryArg.clientId,
        },
      }),
    }),
    createService: build.mutation<
      CreateServiceApiResponse,
      CreateServiceApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/services`,
        method: "POST",
        body: queryArg.serviceItemCreate,
      }),
    }),
    getService: build.query<GetServiceApiResponse, GetServiceApiArg>({
      query: (queryArg) => ({
        url: `/staff/services/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    replaceService: build.mutation<
      ReplaceServiceApiResponse,
      ReplaceServiceApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/services/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.serviceItemWrite,
      }),
    }),
    updateService: build.mutation<
      UpdateServiceApiResponse,
      UpdateServiceApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/services/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.serviceItemUpdate,
      }),
    }),
    deleteService: build.mutation<
      DeleteServiceApiResponse,
      DeleteServiceApiArg
    >({
      query: (queryArg) => ({
        url: `/staff/services/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    sendWarning: build.mutation<SendWarningApiResponse, SendWarningApiArg>({
      query: (queryArg) => ({
        url: `/staff/warnings`,
        method: "POST",
        body: queryArg.warningCreate,
      }),
    }),
    listWarnings: build.query<ListWarningsApiResponse, ListWarningsApiArg>({
      query: (queryArg) => ({
        url: `/staff/warnings`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getWarning: build.query<GetWarningApiResponse, GetWarningApiArg>({
      query: (queryArg) => ({
        url: `/staff/warnings/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          status: queryArg.status,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    closeWarning: build.mutation<CloseWarningApiResponse, CloseWarningApiArg>({
      query: (queryArg) => ({
        url: `/staff/warnings/${encodeURIComponent(String(queryArg.id))}/close`,
        method: "POST",
        body: queryArg.values,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as staffApi };
export type CreateInvitationsApiResponse =
  /** status 200 Successful Response */ InvitationResultList;
export type CreateInvitationsApiArg = {
  invitationsCreate: InvitationsCreate;
};
export type ImportInvitationsApiResponse =
  /** status 200 Successful Response */ InvitationImportReport;
export type ImportInvitationsApiArg = {
  bodyImportInvitations: BodyImportInvitations;
};
export type DeactivateTravellerApiResponse = unknown;
export type DeactivateTravellerApiArg = {
  id: string;
};
export type ListStaffAlertsApiResponse =
  /** status 200 Successful Response */ StaffAlertList;
export type ListStaffAlertsApiArg = {
  state?: AlertState[] | null;
  cursor?: string | null;
  limit?: number;
};
export type GetStaffAlertApiResponse =
  /** status 200 Successful Response */ StaffAlertDetail;
export type GetStaffAlertApiArg = {
  id: string;
};
export type ResolveAlertApiResponse =
  /** status 200 Successful Response */ StaffAlertDetail;
export type ResolveAlertApiArg = {
  id: string;
};
export type ListStaffCountriesApiResponse =
  /** status 200 Successful Response */ CountryList;
export type ListStaffCountriesApiArg = void;
export type GetStaffRiskApiResponse =
  /** status 200 Successful Response */ RiskRead;
export type GetStaffRiskApiArg = {
  code: string;
};
export type ReplaceRiskApiResponse =
  /** status 200 Successful Response */ RiskRead;
export type ReplaceRiskApiArg = {
  code: string;
  riskWrite: RiskWrite;
};
export type DeleteRiskApiResponse = unknown;
export type DeleteRiskApiArg = {
  code: string;
};
export type ImportRiskApiResponse =
  /** status 200 Successful Response */ RiskRead;
export type ImportRiskApiArg = {
  code: string;
  bodyImportRisk: BodyImportRisk;
};
export type GetStaffAdviceApiResponse =
  /** status 200 Successful Response */ AdviceRead;
export type GetStaffAdviceApiArg = {
  code: string;
};
export type ReplaceAdviceApiResponse =
  /** status 200 Successful Response */ StaffAdviceRead;
export type ReplaceAdviceApiArg = {
  code: string;
  allowOtherCountry?: boolean;
  document: AdviceWrite | GovUkAdvice;
};
export type DeleteAdviceApiResponse = unknown;
export type DeleteAdviceApiArg = {
  code: string;
};
export type ImportAdviceApiResponse =
  /** status 200 Successful Response */ StaffAdviceRead;
export type ImportAdviceApiArg = {
  code: string;
  allowOtherCountry?: boolean;
  bodyImportAdvice: BodyImportAdvice;
};
export type ListAdviceSourcesApiResponse =
  /** status 200 Successful Response */ AdviceSourceList;
export type ListAdviceSourcesApiArg = void;
export type ReplaceAdviceSourceApiResponse =
  /** status 200 Successful Response */ AdviceSourceRead;
export type ReplaceAdviceSourceApiArg = {
  code: string;
  adviceSourceWrite: AdviceSourceWrite;
};
export type DeleteAdviceSourceApiResponse = unknown;
export type DeleteAdviceSourceApiArg = {
  code: string;
};
export type ListStaffTravellersApiResponse =
  /** status 200 Successful Response */ StaffTravellerList;
export type ListStaffTravellersApiArg = {
  email?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type ListStaffTravellerLocationsApiResponse =
  /** status 200 Successful Response */ LocationPointList;
export type ListStaffTravellerLocationsApiArg = {
  id: string;
  /** Inclusive. */
  since?: string | null;
  /** Exclusive. */
  before?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type ListStaffThreadsApiResponse =
  /** status 200 Successful Response */ StaffThreadList;
export type ListStaffThreadsApiArg = {
  kind?: ThreadKind | null;
  userId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type ListThreadMessagesApiResponse =
  /** status 200 Successful Response */ MessageList;
export type ListThreadMessagesApiArg = {
  id: string;
  since?: number;
};
export type SendStaffMessageApiResponse =
  /** status 201 Successful Response */ MessageRead;
export type SendStaffMessageApiArg = {
  id: string;
  staffMessageCreate: StaffMessageCreate;
};
export type GetMetricsApiResponse = unknown;
export type GetMetricsApiArg = void;
export type ListStaffAreasApiResponse =
  /** status 200 Successful Response */ StaffAreaList;
export type ListStaffAreasApiArg = {
  countryCode?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateAreaApiResponse =
  /** status 201 Successful Response */ AreaRead;
export type CreateAreaApiArg = {
  areaCreate: AreaCreate;
};
export type ImportAreasApiResponse =
  /** status 200 Successful Response */ ImportReport;
export type ImportAreasApiArg = {
  areaUpload: AreaUpload;
};
export type GetAreaApiResponse = /** status 200 Successful Response */ AreaRead;
export type GetAreaApiArg = {
  id: string;
};
export type ReplaceAreaApiResponse =
  /** status 200 Successful Response */ AreaRead;
export type ReplaceAreaApiArg = {
  id: string;
  areaWrite: AreaWrite;
};
export type UpdateAreaApiResponse =
  /** status 200 Successful Response */ AreaRead;
export type UpdateAreaApiArg = {
  id: string;
  areaUpdate: AreaUpdate;
};
export type DeleteAreaApiResponse = unknown;
export type DeleteAreaApiArg = {
  id: string;
};
export type ListStaffPlacesApiResponse =
  /** status 200 Successful Response */ StaffPlaceList;
export type ListStaffPlacesApiArg = {
  countryCode?: string | null;
  clientId?: string | null;
  type?: PlaceType | null;
  cursor?: string | null;
  limit?: number;
};
export type CreatePlaceApiResponse =
  /** status 201 Successful Response */ PlaceRead;
export type CreatePlaceApiArg = {
  placeCreate: PlaceCreate;
};
export type ImportPlacesApiResponse =
  /** status 200 Successful Response */ ImportReport;
export type ImportPlacesApiArg = {
  placeUpload: PlaceUpload;
};
export type GetPlaceApiResponse =
  /** status 200 Successful Response */ PlaceRead;
export type GetPlaceApiArg = {
  id: string;
};
export type ReplacePlaceApiResponse =
  /** status 200 Successful Response */ PlaceRead;
export type ReplacePlaceApiArg = {
  id: string;
  placeWrite: PlaceWrite;
};
export type UpdatePlaceApiResponse =
  /** status 200 Successful Response */ PlaceRead;
export type UpdatePlaceApiArg = {
  id: string;
  placeUpdate: PlaceUpdate;
};
export type DeletePlaceApiResponse = unknown;
export type DeletePlaceApiArg = {
  id: string;
};
export type ListStaffServicesApiResponse =
  /** status 200 Successful Response */ ServiceItemList;
export type ListStaffServicesApiArg = {
  clientId?: string | null;
};
export type CreateServiceApiResponse =
  /** status 201 Successful Response */ ServiceItemRead;
export type CreateServiceApiArg = {
  serviceItemCreate: ServiceItemCreate;
};
export type GetServiceApiResponse =
  /** status 200 Successful Response */ ServiceItemRead;
export type GetServiceApiArg = {
  id: string;
};
export type ReplaceServiceApiResponse =
  /** status 200 Successful Response */ ServiceItemRead;
export type ReplaceServiceApiArg = {
  id: string;
  serviceItemWrite: ServiceItemWrite;
};
export type UpdateServiceApiResponse =
  /** status 200 Successful Response */ ServiceItemRead;
export type UpdateServiceApiArg = {
  id: string;
  serviceItemUpdate: ServiceItemUpdate;
};
export type DeleteServiceApiResponse = unknown;
export type DeleteServiceApiArg = {
  id: string;
};
export type SendWarningApiResponse =
  /** status 201 Successful Response */ SentWarning;
export type SendWarningApiArg = {
  warningCreate: WarningCreate;
};
export type ListWarningsApiResponse =
  /** status 200 Successful Response */ WarningList;
export type ListWarningsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetWarningApiResponse =
  /** status 200 Successful Response */ WarningDetail;
export type GetWarningApiArg = {
  id: string;
  status?: ResponseStatus | null;
  cursor?: string | null;
  limit?: number;
};
export type CloseWarningApiResponse =
  /** status 200 Successful Response */ WarningRead;
export type CloseWarningApiArg = {
  id: string;
  values: WarningClose | null;
};
export type InvitationResult = {
  email: string;
  status: "invited" | "rejected";
  cause: string | null;
};
export type InvitationResultList = {
  items: InvitationResult[];
};
export type ErrorResponse = {
  code: string;
  message: string;
};
export type InvitationsCreate = {
  emails: string[];
  /** Required of an operator. */
  clientId?: string | null;
};
export type Invitee = {
  email: string;
};
export type Rejection = {
  row: number;
  name: string | null;
  cause: string;
};
export type InvitationImportReport = {
  invited: Invitee[];
  rejections: Rejection[];
};
export type BodyImportInvitations = {
  file: string;
  clientId?: string | null;
};
export type AlertKind = "emergency" | "missed_check_in";
export type AlertState = "sent" | "acknowledged" | "cancelled" | "resolved";
export type TravellerRead = {
  id: string;
  clientId: string;
  email: string;
  name: string | null;
  mobile: string | null;
  homeCountry: string | null;
  emergencyContactName: string | null;
  emergencyContactPhone: string | null;
  trackingEnabled: boolean;
  createdAt: string;
};
export type StaffAlertRead = {
  id: string;
  userId: string | null;
  clientId: string;
  threadId: string | null;
  kind: AlertKind;
  state: AlertState;
  note: string | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  positionRecordedAt: string | null;
  stayCity: string | null;
  stayCountryCode: string | null;
  createdAt: string;
  receivedAt: string;
  acknowledgedAt: string | null;
  acknowledgedByName: string | null;
  cancelledAt: string | null;
  /** A cancellation arrived too late to close the alert; an officer must confirm. */
  cancelRequestedAt: string | null;
  safeReportedAt: string | null;
  closedAt: string | null;
  traveller: TravellerRead | null;
  /** The coordinates, else the Stay city, "position unknown" or "no longer shared". */
  positionText: string;
};
export type StaffAlertList = {
  items: StaffAlertRead[];
  nextCursor: string | null;
};
export type AlertEventType =
  | "raised"
  | "notified"
  | "notification_failed"
  | "reminded"
  | "escalated"
  | "acknowledged"
  | "cancel_requested"
  | "safe_reported"
  | "signed_in_elsewhere"
  | "unregistered"
  | "checked_in_late"
  | "cancelled"
  | "resolved";
export type AlertEventRead = {
  type: AlertEventType;
  staffName: string | null;
  occurredAt: string;
};
export type StaffAlertDetail = {
  id: string;
  userId: string | null;
  clientId: string;
  threadId: string | null;
  kind: AlertKind;
  state: AlertState;
  note: string | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  positionRecordedAt: string | null;
  stayCity: string | null;
  stayCountryCode: string | null;
  createdAt: string;
  receivedAt: string;
  acknowledgedAt: string | null;
  acknowledgedByName: string | null;
  cancelledAt: string | null;
  /** A cancellation arrived too late to close the alert; an officer must confirm. */
  cancelRequestedAt: string | null;
  safeReportedAt: string | null;
  closedAt: string | null;
  traveller: TravellerRead | null;
  timeline: AlertEventRead[];
  /** The coordinates, else the Stay city, "position unknown" or "no longer shared". */
  positionText: string;
};
export type EmergencyNumber = {
  label: string;
  number: string;
};
export type CountrySummary = {
  countryCode: string;
  level: number | null;
  emergencyNumbers: EmergencyNumber[];
};
export type CountryList = {
  items: CountrySummary[];
};
export type SectionRead = {
  title: string;
  body: string;
};
export type RiskRead = {
  countryCode: string;
  level: number;
  summary: string;
  sections: SectionRead[];
  emergencyNumbers: EmergencyNumber[];
  updatedAt: string;
};
export type SectionWrite = {
  title: string;
  body: string;
};
export type EmergencyNumberWrite = {
  label: string;
  number: string;
};
export type RiskWrite = {
  countryCode?: string | null;
  level: number;
  summary: string;
  sections: SectionWrite[];
  emergencyNumbers: EmergencyNumberWrite[];
  updatedAt?: string | null;
};
export type BodyImportRisk = {
  file: string;
};
export type AdviceRead = {
  countryCode: string;
  parts: SectionRead[];
  publisher: string | null;
  sourceUrl: string | null;
  mapUrl: string | null;
  attribution: string | null;
  warnings: string[];
  latestChange: string | null;
  publicUpdatedAt: string;
  fetchedAt: string;
};
export type StaffAdviceRead = {
  countryCode: string;
  parts: SectionRead[];
  publisher: string | null;
  sourceUrl: string | null;
  mapUrl: string | null;
  attribution: string | null;
  warnings: string[];
  latestChange: string | null;
  publicUpdatedAt: string;
  fetchedAt: string;
  isWithdrawn: boolean;
};
export type AdviceWrite = {
  countryCode?: string | null;
  parts: SectionWrite[];
  publicUpdatedAt: string;
  publisher?: string | null;
  sourceUrl?: string | null;
  mapUrl?: string | null;
  attribution?: string | null;
  warnings?: string[];
  latestChange?: string | null;
  isWithdrawn?: boolean;
};
export type GovUkCountry = {
  name?: string;
};
export type GovUkPart = {
  title: string;
  body: string;
  slug?: string;
};
export type GovUkAttachment = {
  url?: string | null;
};
export type GovUkDetails = {
  country?: GovUkCountry;
  summary?: string;
  parts: GovUkPart[];
  alert_status?: string[];
  change_description?: string | null;
  document?: GovUkAttachment | null;
};
export type GovUkAdvice = {
  base_path?: string;
  public_updated_at: string;
  withdrawn_notice?: {
    [key: string]: unknown;
  } | null;
  details: GovUkDetails;
};
export type BodyImportAdvice = {
  file: string;
};
export type AdviceSourceRead = {
  countryCode: string;
  slug: string;
  lastAttemptAt: string | null;
  lastError: string | null;
};
export type AdviceSourceList = {
  items: AdviceSourceRead[];
};
export type AdviceSourceWrite = {
  slug: string;
};
export type LocationReason = "tracking" | "emergency";
export type LocationPointRead = {
  id: string;
  userId: string;
  lat: number;
  lng: number;
  accuracyM: number;
  countryCode: string | null;
  recordedAt: string;
  reason: LocationReason;
  ageSeconds: number;
};
export type StaffTravellerRead = {
  id: string;
  clientId: string;
  email: string;
  name: string | null;
  mobile: string | null;
  homeCountry: string | null;
  emergencyContactName: string | null;
  emergencyContactPhone: string | null;
  trackingEnabled: boolean;
  createdAt: string;
  active: boolean;
  unregisteredAt: string | null;
  /** The latest point, while the traveller shares their position. */
  position: LocationPointRead | null;
};
export type StaffTravellerList = {
  items: StaffTravellerRead[];
  nextCursor: string | null;
};
export type LocationPointList = {
  items: LocationPointRead[];
  nextCursor: string | null;
};
export type ThreadKind = "alert" | "warning" | "conversation";
export type ResponseStatus =
  "safe" | "needs_help" | "replied" | "unanswered" | "not_reached";
export type StaffThreadRead = {
  id: string;
  kind: ThreadKind;
  clientId: string;
  userId: string;
  travellerName: string;
  travellerMobile: string | null;
  warningId: string | null;
  title: string | null;
  status: ResponseStatus;
  lastMessageAt: string;
  lastMessageBody: string | null;
};
export type StaffThreadList = {
  items: StaffThreadRead[];
  nextCursor: string | null;
};
export type MessageKind =
  "text" | "warning" | "reminder" | "all_clear" | "safe" | "needs_help";
export type SenderRole = "traveller" | "officer" | "system";
export type Severity = "info" | "warning" | "critical";
export type MessageRead = {
  id: string;
  threadId: string;
  threadKind: ThreadKind;
  title: string | null;
  expiresAt: string | null;
  sequence: number;
  kind: MessageKind;
  senderRole: SenderRole;
  senderName: string | null;
  body: string;
  severity: Severity;
  answeredSequence: number | null;
  sentAt: string;
  receivedAt: string | null;
  readAt: string | null;
};
export type MessageList = {
  items: MessageRead[];
  nextCursor: string;
  hasMore: boolean;
};
export type StaffMessageCreate = {
  id: string;
  body: string;
  severity?: Severity;
};
export type AreaRead = {
  id: string;
  countryCode: string;
  level: number;
  label: string;
  polygon: number[][];
  holes: number[][][];
  validUntil: string | null;
};
export type StaffAreaList = {
  items: AreaRead[];
  nextCursor: string | null;
};
export type AreaCreate = {
  countryCode: string;
  level: number;
  label: string;
  polygon: number[][];
  holes?: number[][][];
  validUntil?: string | null;
  id?: string | null;
};
export type ImportReport = {
  createdCount: number;
  updatedCount: number;
  rejections: Rejection[];
};
export type AreaUpload = {
  level?: number | null;
  country?: string | null;
  nameColumn?: string | null;
  label?: string | null;
  file: string;
};
export type AreaWrite = {
  countryCode: string;
  level: number;
  label: string;
  polygon: number[][];
  holes?: number[][][];
  validUntil?: string | null;
};
export type AreaUpdate = {
  countryCode?: string | null;
  level?: number | null;
  label?: string | null;
  polygon?: number[][] | null;
  holes?: number[][][] | null;
  validUntil?: string | null;
};
export type PlaceType = "hospital" | "office" | "hotel" | "embassy" | "other";
export type PlaceSource = "provider" | "company";
export type PlaceRead = {
  id: string;
  clientId: string | null;
  countryCode: string;
  type: PlaceType;
  source: PlaceSource;
  name: string;
  lat: number;
  lng: number;
  addressText: string;
  phone: string | null;
  notes: string | null;
};
export type StaffPlaceList = {
  items: PlaceRead[];
  nextCursor: string | null;
};
export type PlaceCreate = {
  countryCode: string;
  type: PlaceType;
  name: string;
  lat: number;
  lng: number;
  addressText?: string;
  phone?: string | null;
  notes?: string | null;
  id?: string | null;
  clientId?: string | null;
  source?: PlaceSource | null;
};
export type PlaceUpload = {
  type?: PlaceType | null;
  country?: string | null;
  clientId?: string | null;
  nameColumn?: string | null;
  latColumn?: string | null;
  lngColumn?: string | null;
  file: string;
};
export type PlaceWrite = {
  countryCode: string;
  type: PlaceType;
  name: string;
  lat: number;
  lng: number;
  addressText?: string;
  phone?: string | null;
  notes?: string | null;
};
export type PlaceUpdate = {
  countryCode?: string | null;
  type?: PlaceType | null;
  name?: string | null;
  lat?: number | null;
  lng?: number | null;
  addressText?: string | null;
  phone?: string | null;
  notes?: string | null;
};
export type ServiceActionType = "call" | "link" | "info";
export type ServiceCategory =
  | "medical"
  | "counselling"
  | "transport"
  | "travel"
  | "insurance"
  | "legal"
  | "security"
  | "other";
export type ServiceItemRead = {
  id: string;
  clientId: string;
  title: string;
  description: string;
  actionType: ServiceActionType;
  actionValue: string;
  category: ServiceCategory;
  sortOrder: number;
};
export type ServiceItemList = {
  items: ServiceItemRead[];
};
export type ServiceItemCreate = {
  title: string;
  description?: string;
  actionType: ServiceActionType;
  /** A phone number for call, a web address for link, the text to read for info. */
  actionValue: string;
  category?: ServiceCategory;
  /** Lower values come first. */
  sortOrder?: number;
  id?: string | null;
  /** Required from an operator. */
  clientId?: string | null;
};
export type ServiceItemWrite = {
  title: string;
  description?: string;
  actionType: ServiceActionType;
  /** A phone number for call, a web address for link, the text to read for info. */
  actionValue: string;
  category?: ServiceCategory;
  /** Lower values come first. */
  sortOrder?: number;
};
export type ServiceItemUpdate = {
  title?: string | null;
  description?: string | null;
  actionType?: ServiceActionType | null;
  actionValue?: string | null;
  category?: ServiceCategory | null;
  sortOrder?: number | null;
};
export type SentWarning = {
  id: string;
  clientId: string | null;
  senderName: string;
  title: string;
  body: string;
  severity: Severity;
  countryCode: string | null;
  areaId: string | null;
  createdAt: string;
  expiresAt: string | null;
  closedAt: string | null;
  recipientCount: number;
};
export type Audience = {
  countryCode?: string | null;
  areaId?: string | null;
  userIds?: string[] | null;
};
export type WarningCreate = {
  id: string;
  title: string;
  body: string;
  severity: Severity;
  audience: Audience;
  expiresAt?: string | null;
};
export type WarningRead = {
  id: string;
  clientId: string | null;
  senderName: string;
  title: string;
  body: string;
  severity: Severity;
  countryCode: string | null;
  areaId: string | null;
  createdAt: string;
  expiresAt: string | null;
  closedAt: string | null;
};
export type WarningList = {
  items: WarningRead[];
  nextCursor: string | null;
};
export type ResponseCounts = {
  safe: number;
  needsHelp: number;
  replied: number;
  unanswered: number;
  notReached: number;
};
export type WarningDetail = {
  id: string;
  clientId: string | null;
  senderName: string;
  title: string;
  body: string;
  severity: Severity;
  countryCode: string | null;
  areaId: string | null;
  createdAt: string;
  expiresAt: string | null;
  closedAt: string | null;
  counts: ResponseCounts;
  recipients: StaffThreadList;
};
export type WarningClose = {
  body?: string | null;
};
