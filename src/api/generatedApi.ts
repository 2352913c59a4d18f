import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    raiseAlert: build.mutation<RaiseAlertApiResponse, RaiseAlertApiArg>({
      query: (queryArg) => ({
        url: `/alerts`,
        method: "POST",
        body: queryArg.alertCreate,
      }),
    }),
    listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
      query: (queryArg) => ({
        url: `/alerts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    cancelAlert: build.mutation<CancelAlertApiResponse, CancelAlertApiArg>({
      query: (queryArg) => ({
        url: `/alerts/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: "POST",
        body: queryArg.alertCancel,
      }),
    }),
    reportSafe: build.mutation<ReportSafeApiResponse, ReportSafeApiArg>({
      query: (queryArg) => ({
        url: `/alerts/${encodeURIComponent(String(queryArg.id))}/safe`,
        method: "POST",
      }),
    }),
    resolveInvitation: build.mutation<
      ResolveInvitationApiResponse,
      ResolveInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/invitations/resolve`,
        method: "POST",
        body: queryArg.invitationLookup,
      }),
    }),
    requestEmailCode: build.mutation<
      RequestEmailCodeApiResponse,
      RequestEmailCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/email-code`,
        method: "POST",
        body: queryArg.emailCodeCreate,
      }),
    }),
    verifyEmailCode: build.mutation<
      VerifyEmailCodeApiResponse,
      VerifyEmailCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg.emailCodeVerification,
      }),
    }),
    refreshSession: build.mutation<
      RefreshSessionApiResponse,
      RefreshSessionApiArg
    >({
      query: () => ({ url: `/auth/refresh`, method: "POST" }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    updateAccount: build.mutation<
      UpdateAccountApiResponse,
      UpdateAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.userUpdate,
      }),
    }),
    listCheckInTimers: build.query<
      ListCheckInTimersApiResponse,
      ListCheckInTimersApiArg
    >({
      query: () => ({ url: `/check-in-timers` }),
    }),
    startCheckInTimer: build.mutation<
      StartCheckInTimerApiResponse,
      StartCheckInTimerApiArg
    >({
      query: (queryArg) => ({
        url: `/check-in-timers`,
        method: "POST",
        body: queryArg.checkInTimerCreate,
      }),
    }),
    extendCheckInTimer: build.mutation<
      ExtendCheckInTimerApiResponse,
      ExtendCheckInTimerApiArg
    >({
      query: (queryArg) => ({
        url: `/check-in-timers/${encodeURIComponent(String(queryArg.id))}/extend`,
        method: "POST",
        body: queryArg.checkInTimerExtension,
      }),
    }),
    recordCheckIn: build.mutation<
      RecordCheckInApiResponse,
      RecordCheckInApiArg
    >({
      query: (queryArg) => ({
        url: `/check-in-timers/${encodeURIComponent(String(queryArg.id))}/check-in`,
        method: "POST",
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    listCountries: build.query<ListCountriesApiResponse, ListCountriesApiArg>({
      query: (queryArg) => ({
        url: `/countries`,
        headers: {
          "If-None-Match": queryArg["If-None-Match"],
        },
      }),
    }),
    getRisk: build.query<GetRiskApiResponse, GetRiskApiArg>({
      query: (queryArg) => ({
        url: `/countries/${encodeURIComponent(String(queryArg.code))}/risk`,
        headers: {
          "If-None-Match": queryArg["If-None-Match"],
        },
      }),
    }),
    getAdvice: build.query<GetAdviceApiResponse, GetAdviceApiArg>({
      query: (queryArg) => ({
        url: `/countries/${encodeURIComponent(String(queryArg.code))}/advice`,
        headers: {
          "If-None-Match": queryArg["If-None-Match"],
        },
      }),
    }),
    uploadLocations: build.mutation<
      UploadLocationsApiResponse,
      UploadLocationsApiArg
    >({
      query: (queryArg) => ({
        url: `/locations`,
        method: "POST",
        body: queryArg.locationBatch,
      }),
    }),
    listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>({
      query: (queryArg) => ({
        url: `/locations`,
        params: {
          since: queryArg.since,
          before: queryArg.before,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    deleteLocations: build.mutation<
      DeleteLocationsApiResponse,
      DeleteLocationsApiArg
    >({
      query: () => ({ url: `/locations`, method: "DELETE" }),
    }),
    uploadTrackingChanges: build.mutation<
      UploadTrackingChangesApiResponse,
      UploadTrackingChangesApiArg
    >({
      query: (queryArg) => ({
        url: `/locations/tracking-changes`,
        method: "POST",
        body: queryArg.trackingChangeBatch,
      }),
    }),
    getLocationSummary: build.query<
      GetLocationSummaryApiResponse,
      GetLocationSummaryApiArg
    >({
      query: (queryArg) => ({
        url: `/locations/summary`,
        params: {
          utcOffsetMinutes: queryArg.utcOffsetMinutes,
        },
      }),
    }),
    listLocationAccesses: build.query<
      ListLocationAccessesApiResponse,
      ListLocationAccessesApiArg
    >({
      query: (queryArg) => ({
        url: `/locations/accesses`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/messages`,
        params: {
          since: queryArg.since,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: (queryArg) => ({
        url: `/messages`,
        method: "POST",
        body: queryArg.messageCreate,
      }),
    }),
    markMessagesReceived: build.mutation<
      MarkMessagesReceivedApiResponse,
      MarkMessagesReceivedApiArg
    >({
      query: (queryArg) => ({
        url: `/messages/received`,
        method: "POST",
        body: queryArg.messageReceipt,
      }),
    }),
    markThreadRead: build.mutation<
      MarkThreadReadApiResponse,
      MarkThreadReadApiArg
    >({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/read`,
        method: "POST",
        body: queryArg.messageReceipt,
      }),
    }),
    listPlaces: build.query<ListPlacesApiResponse, ListPlacesApiArg>({
      query: (queryArg) => ({
        url: `/countries/${encodeURIComponent(String(queryArg.code))}/places`,
        headers: {
          "If-None-Match": queryArg["If-None-Match"],
        },
      }),
    }),
    listAreas: build.query<ListAreasApiResponse, ListAreasApiArg>({
      query: (queryArg) => ({
        url: `/countries/${encodeURIComponent(String(queryArg.code))}/areas`,
        headers: {
          "If-None-Match": queryArg["If-None-Match"],
        },
      }),
    }),
    sendTestAlert: build.mutation<
      SendTestAlertApiResponse,
      SendTestAlertApiArg
    >({
      query: (queryArg) => ({
        url: `/test-alerts`,
        method: "POST",
        body: queryArg.alertCreate,
      }),
    }),
    listServices: build.query<ListServicesApiResponse, ListServicesApiArg>({
      query: (queryArg) => ({
        url: `/services`,
        headers: {
          "If-None-Match": queryArg["If-None-Match"],
        },
      }),
    }),
    listStays: build.query<ListStaysApiResponse, ListStaysApiArg>({
      query: () => ({ url: `/stays` }),
    }),
    createStay: build.mutation<CreateStayApiResponse, CreateStayApiArg>({
      query: (queryArg) => ({
        url: `/stays`,
        method: "POST",
        body: queryArg.stayCreate,
      }),
    }),
    getStay: build.query<GetStayApiResponse, GetStayApiArg>({
      query: (queryArg) => ({
        url: `/stays/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    saveStay: build.mutation<SaveStayApiResponse, SaveStayApiArg>({
      query: (queryArg) => ({
        url: `/stays/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.stayWrite,
      }),
    }),
    updateStay: build.mutation<UpdateStayApiResponse, UpdateStayApiArg>({
      query: (queryArg) => ({
        url: `/stays/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.stayUpdate,
      }),
    }),
    deleteStay: build.mutation<DeleteStayApiResponse, DeleteStayApiArg>({
      query: (queryArg) => ({
        url: `/stays/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    exchangeFrames: build.mutation<
      ExchangeFramesApiResponse,
      ExchangeFramesApiArg
    >({
      query: (queryArg) => ({
        url: `/realtime`,
        method: "POST",
        body: queryArg.clientFrame,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type RaiseAlertApiResponse =
  /** status 201 Successful Response */ AlertRead;
export type RaiseAlertApiArg = {
  alertCreate: AlertCreate;
};
export type ListAlertsApiResponse =
  /** status 200 Successful Response */ AlertList;
export type ListAlertsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CancelAlertApiResponse =
  /** status 200 Successful Response */ AlertRead;
export type CancelAlertApiArg = {
  id: string;
  alertCancel: AlertCancel;
};
export type ReportSafeApiResponse =
  /** status 200 Successful Response */ AlertRead;
export type ReportSafeApiArg = {
  id: string;
};
export type ResolveInvitationApiResponse =
  /** status 200 Successful Response */ InvitationRead;
export type ResolveInvitationApiArg = {
  invitationLookup: InvitationLookup;
};
export type RequestEmailCodeApiResponse =
  /** status 202 Successful Response */ EmailCodeRead;
export type RequestEmailCodeApiArg = {
  emailCodeCreate: EmailCodeCreate;
};
export type VerifyEmailCodeApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type VerifyEmailCodeApiArg = {
  emailCodeVerification: EmailCodeVerification;
};
export type RefreshSessionApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type RefreshSessionApiArg = void;
export type GetAccountApiResponse =
  /** status 200 Successful Response */ AccountRead;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 Successful Response */ AccountRead;
export type UpdateAccountApiArg = {
  userUpdate: UserUpdate;
};
export type ListCheckInTimersApiResponse =
  /** status 200 Successful Response */ CheckInTimerList;
export type ListCheckInTimersApiArg = void;
export type StartCheckInTimerApiResponse =
  /** status 201 Successful Response */ CheckInTimerRead;
export type StartCheckInTimerApiArg = {
  checkInTimerCreate: CheckInTimerCreate;
};
export type ExtendCheckInTimerApiResponse =
  /** status 200 Successful Response */ CheckInTimerRead;
export type ExtendCheckInTimerApiArg = {
  id: string;
  checkInTimerExtension: CheckInTimerExtension;
};
export type RecordCheckInApiResponse =
  /** status 200 Successful Response */ CheckInTimerRead;
export type RecordCheckInApiArg = {
  id: string;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type ListCountriesApiResponse =
  /** status 200 Successful Response */ CountryList;
export type ListCountriesApiArg = {
  "If-None-Match"?: string;
};
export type GetRiskApiResponse = /** status 200 Successful Response */ RiskRead;
export type GetRiskApiArg = {
  code: string;
  "If-None-Match"?: string;
};
export type GetAdviceApiResponse =
  /** status 200 Successful Response */ AdviceRead;
export type GetAdviceApiArg = {
  code: string;
  "If-None-Match"?: string;
};
export type UploadLocationsApiResponse =
  /** status 200 Successful Response */ LocationBatchResult;
export type UploadLocationsApiArg = {
  locationBatch: LocationBatch;
};
export type ListLocationsApiResponse =
  /** status 200 Successful Response */ LocationPointList;
export type ListLocationsApiArg = {
  /** Inclusive. */
  since?: string | null;
  /** Exclusive. */
  before?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type DeleteLocationsApiResponse = unknown;
export type DeleteLocationsApiArg = void;
export type UploadTrackingChangesApiResponse = unknown;
export type UploadTrackingChangesApiArg = {
  trackingChangeBatch: TrackingChangeBatch;
};
export type GetLocationSummaryApiResponse =
  /** status 200 Successful Response */ LocationSummary;
export type GetLocationSummaryApiArg = {
  utcOffsetMinutes?: number;
};
export type ListLocationAccessesApiResponse =
  /** status 200 Successful Response */ LocationAccessList;
export type ListLocationAccessesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListMessagesApiResponse =
  /** status 200 Successful Response */ MessageList;
export type ListMessagesApiArg = {
  since?: number;
};
export type SendMessageApiResponse =
  /** status 201 Successful Response */ MessageRead;
export type SendMessageApiArg = {
  messageCreate: MessageCreate;
};
export type MarkMessagesReceivedApiResponse = unknown;
export type MarkMessagesReceivedApiArg = {
  messageReceipt: MessageReceipt;
};
export type MarkThreadReadApiResponse = unknown;
export type MarkThreadReadApiArg = {
  id: string;
  messageReceipt: MessageReceipt;
};
export type ListPlacesApiResponse =
  /** status 200 Successful Response */ PlaceList;
export type ListPlacesApiArg = {
  code: string;
  "If-None-Match"?: string;
};
export type ListAreasApiResponse =
  /** status 200 Successful Response */ AreaList;
export type ListAreasApiArg = {
  code: string;
  "If-None-Match"?: string;
};
export type SendTestAlertApiResponse =
  /** status 200 Successful Response */ SelfTestReceipt;
export type SendTestAlertApiArg = {
  alertCreate: AlertCreate;
};
export type ListServicesApiResponse =
  /** status 200 Successful Response */ ServiceItemList;
export type ListServicesApiArg = {
  "If-None-Match"?: string;
};
export type ListStaysApiResponse =
  /** status 200 Successful Response */ StayList;
export type ListStaysApiArg = void;
export type CreateStayApiResponse =
  /** status 201 Successful Response */ StayRead;
export type CreateStayApiArg = {
  stayCreate: StayCreate;
};
export type GetStayApiResponse = /** status 200 Successful Response */ StayRead;
export type GetStayApiArg = {
  id: string;
};
export type SaveStayApiResponse =
  /** status 200 Successful Response */ StayRead;
export type SaveStayApiArg = {
  id: string;
  stayWrite: StayWrite;
};
export type UpdateStayApiResponse =
  /** status 200 Successful Response */ StayRead;
export type UpdateStayApiArg = {
  id: string;
  stayUpdate: StayUpdate;
};
export type DeleteStayApiResponse = unknown;
export type DeleteStayApiArg = {
  id: string;
};
export type ExchangeFramesApiResponse = /** status 200  */ ServerFrame;
export type ExchangeFramesApiArg = {
  clientFrame: ClientFrame;
};
export type AlertKind = "emergency" | "missed_check_in";
export type AlertState = "sent" | "acknowledged" | "cancelled" | "resolved";
export type AlertRead = {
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
  /** The coordinates, else the Stay city, "position unknown" or "no longer shared". */
  positionText: string;
};
export type ErrorResponse = {
  code: string;
  message: string;
};
export type AlertCreate = {
  id: string;
  createdAt: string;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  /** Age of the position when the request left the phone. Without it, the position dates from createdAt. */
  positionAgeSeconds?: number | null;
  stayCity?: string | null;
  stayCountryCode?: string | null;
  note?: string | null;
  /** Set when the traveller cancelled before delivery. */
  cancelledAt?: string | null;
};
export type AlertList = {
  items: AlertRead[];
  nextCursor: string | null;
};
export type AlertCancel = {
  cancelledAt: string;
};
export type InvitationStatus = "valid" | "expired" | "used";
export type InvitationRead = {
  status: InvitationStatus;
  clientName: string;
};
export type InvitationLookup = {
  code: string;
};
export type EmailCodeRead = {
  expiresInSeconds: number;
  resendAfterSeconds: number;
};
export type EmailCodeCreate = {
  invitationCode?: string | null;
  email: string;
  /** A random id that ties a sign-in code to the caller. Without it, the code is tied to the caller's IP address. */
  requesterId?: string | null;
};
export type UserRead = {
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
  trackingOptIn: boolean;
  pushToken: string | null;
};
export type ClientRead = {
  id: string;
  name: string;
  hotlineNumber: string;
  smsNumber: string | null;
  featureFlags: string[];
};
export type SessionRead = {
  token: string;
  user: UserRead;
  client: ClientRead;
};
export type EmailCodeVerification = {
  invitationCode?: string | null;
  email: string;
  /** A random id that ties a sign-in code to the caller. Without it, the code is tied to the caller's IP address. */
  requesterId?: string | null;
  oneTimeCode: string;
};
export type AccountRead = {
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
  trackingOptIn: boolean;
  pushToken: string | null;
  client: ClientRead;
};
export type UserUpdate = {
  name?: string | null;
  mobile?: string | null;
  homeCountry?: string | null;
  emergencyContactName?: string | null;
  emergencyContactPhone?: string | null;
  pushToken?: string | null;
  trackingEnabled?: boolean | null;
};
export type CheckInTimerState = "running" | "checked_in" | "missed";
export type CheckInTimerRead = {
  id: string;
  state: CheckInTimerState;
  dueAt: string;
  note: string | null;
  createdAt: string;
  checkedInAt: string | null;
  alertId: string | null;
  /** Lets a device with a wrong clock calculate the remaining time. */
  serverTime: string;
};
export type CheckInTimerList = {
  items: CheckInTimerRead[];
};
export type CheckInTimerCreate = {
  id: string;
  dueAt: string;
  note?: string | null;
  /** The device time of the request. With it, dueAt is a device time too. */
  sentAt?: string | null;
};
export type CheckInTimerExtension = {
  /** The new deadline, by the server's clock. */
  dueAt: string;
};
export type Health = {
  status: "ok";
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
export type PointRejectionCode =
  "invalid" | "in_future" | "expired" | "not_shared";
export type PointRejection = {
  index: number;
  code: PointRejectionCode;
  message: string;
};
export type LocationBatchResult = {
  /** Includes points that were already stored. */
  acceptedCount: number;
  rejections: PointRejection[];
};
export type LocationReason = "tracking" | "emergency";
export type LocationBatch = {
  /** Device time of the request; corrects a wrong device clock. */
  sentAt?: string | null;
  points: {
    id: string;
    lat: number;
    lng: number;
    accuracyM: number;
    recordedAt: string;
    reason: LocationReason;
    countryCode?: string | null;
  }[];
};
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
export type LocationPointList = {
  items: LocationPointRead[];
  nextCursor: string | null;
};
export type TrackingChangeCreate = {
  id: string;
  isEnabled: boolean;
  changedAt: string;
};
export type TrackingChangeBatch = {
  /** Device time of the request; corrects a wrong device clock. */
  sentAt?: string | null;
  /** Oldest first. */
  changes: TrackingChangeCreate[];
};
export type HistoryDay = {
  date: string;
  startsAt: string;
  endsAt: string;
  pointCount: number;
};
export type LocationSummary = {
  pointCount: number;
  /** The days that have points, newest first. */
  days: HistoryDay[];
  lastReadAt: string | null;
};
export type StaffRole = "officer" | "operator";
export type LocationReader = {
  id: string;
  name: string;
  role: StaffRole;
};
export type AccessContext =
  "alert" | "webhook" | "traveller_list" | "history" | "warning";
export type LocationAccessRead = {
  id: string;
  /** Null for the client's webhook. */
  staff: LocationReader | null;
  context: AccessContext;
  firstReadAt: string;
  lastReadAt: string;
  readCount: number;
};
export type LocationAccessList = {
  items: LocationAccessRead[];
  nextCursor: string | null;
};
export type ThreadKind = "alert" | "warning" | "conversation";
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
export type MessageCreate = {
  id: string;
  threadId?: string | null;
  body: string;
  kind?: "text" | "safe" | "needs_help";
  answeredSequence?: number | null;
};
export type MessageReceipt = {
  sequence: number;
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
export type PlaceList = {
  items: PlaceRead[];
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
export type AreaList = {
  items: AreaRead[];
};
export type SelfTestReceipt = {
  id: string;
  receivedAt: string;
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
export type StayRead = {
  id: string;
  userId: string;
  countryCode: string;
  city: string;
  accommodation: string;
  startDate: string;
  endDate: string;
  lat: number | null;
  lng: number | null;
};
export type StayList = {
  items: StayRead[];
};
export type StayCreate = {
  countryCode: string;
  city: string;
  accommodation?: string;
  startDate: string;
  endDate: string;
  lat?: number | null;
  lng?: number | null;
  id?: string | null;
};
export type StayWrite = {
  countryCode: string;
  city: string;
  accommodation?: string;
  startDate: string;
  endDate: string;
  lat?: number | null;
  lng?: number | null;
};
export type StayUpdate = {
  countryCode?: string | null;
  city?: string | null;
  accommodation?: string | null;
  startDate?: string | null;
  endDate?: string | null;
  lat?: number | null;
  lng?: number | null;
};
export type EmptyData = {};
export type ReadyFrame = {
  event: "ready";
  data: EmptyData;
};
export type PongFrame = {
  event: "pong";
  data: EmptyData;
};
export type MessageNewFrame = {
  event: "message:new";
  data: MessageRead;
};
export type AlertStateFrame = {
  event: "alert:state";
  data: AlertRead;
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
export type WarningStateFrame = {
  event: "warning:state";
  data: WarningRead;
};
export type ErrorFrame = {
  event: "error";
  data: ErrorResponse;
};
export type ServerFrame =
  | ReadyFrame
  | PongFrame
  | MessageNewFrame
  | AlertStateFrame
  | WarningStateFrame
  | ErrorFrame;
export type Credentials = {
  token: string;
};
export type AuthenticateFrame = {
  event: "authenticate";
  data: Credentials;
};
export type SocketMessageCreate = {
  id: string;
  threadId?: string | null;
  body: string;
  kind?: "text" | "safe" | "needs_help";
  answeredSequence?: number | null;
  /** Applies on a staff socket only. */
  severity?: Severity;
};
export type MessageSendFrame = {
  event: "message:send";
  data: SocketMessageCreate;
};
export type PingFrame = {
  event: "ping";
};
export type ClientFrame =
  | ({
      event: "authenticate";
    } & AuthenticateFrame)
  | ({
      event: "message:send";
    } & MessageSendFrame)
  | ({
      event: "ping";
    } & PingFrame);
