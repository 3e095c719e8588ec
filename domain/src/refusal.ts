import { LIMITS } from "./limits";

/** Every reason to say no: its HTTP status and its message for API clients. The app words it from the code. */
const REFUSALS = {
  invalid: [400, "The value is not valid."],
  required: [400, "A value is required."],
  too_long: [400, "The text is too long."],
  invalid_email: [400, "That is not an e-mail address."],
  invalid_phone: [400, "That is not a phone number."],
  phone_needs_country: [400, "A phone number needs its country code, as in +82 10-1234-5678."],
  invalid_date: [400, "A date must exist and be written as 2027-03-05."],
  invalid_time: [400, "A local time must exist and be written as 2027-03-05T07:30."],
  invalid_position: [400, "A position needs a latitude within ±90 and a longitude within ±180, not 0,0."],
  invalid_flight_number: [400, "A flight number is an airline code and up to four digits."],
  unknown_timezone: [400, "That is not an IANA time zone."],
  unknown_country: [400, "A country is a two-letter ISO code."],
  unknown_leg: [400, "The leg is not part of this tour."],
  unknown_event: [400, "The event is not part of this tour."],
  unknown_party: [400, "The party is not part of this tour."],
  promoter_in_party: [400, "A promoter cannot be in a party."],
  unknown_member: [400, "That person is not a member of this tour."],
  skipped_time: [400, "That time does not exist: the clocks skip it."],
  end_before_start: [400, "The end is before the start."],
  estimate_before_start: [400, "A delayed flight must leave after its planned time."],
  date_mismatch: [400, "The date must be that of the start, or the day before for a start before 06:00."],
  already_member: [400, "That person is already a member of this tour."],
  owner_must_hand_over: [400, "The owner must hand the tour over to an active member first."],
  already_expired: [400, "The expiry time has passed."],
  too_many_events: [400, `A tour holds at most ${LIMITS.eventsPerTour} events.`],
  too_many_legs: [400, `A tour holds at most ${LIMITS.legsPerTour} legs.`],
  too_many_parties: [400, `A tour holds at most ${LIMITS.partiesPerTour} parties.`],
  too_many_members: [400, `A tour holds at most ${LIMITS.membersPerTour} members.`],
  too_many_documents: [400, `A tour holds at most ${LIMITS.documentsPerTour} documents.`],
  tour_too_large: [
    400,
    `A tour's events and the details of its documents hold at most ${LIMITS.tourBytes / 2 ** 20} MB. Shorten or delete some.`,
  ],
  too_many_edits: [400, `A batch holds at most ${LIMITS.editsPerBatch} edits.`],
  too_many_pages: [400, `At most ${LIMITS.importPages} pages can be read.`],
  too_many_pixels: [400, `A picture may have at most ${LIMITS.importPixels / 1e6} megapixels.`],
  too_many_rows: [400, `At most ${LIMITS.sheetRows} rows of a sheet can be read.`],
  no_dated_rows: [400, "No row of the sheet has a date that can be read."],
  empty_file: [400, "The file is empty."],
  damaged_file: [400, "The file is damaged or cut off."],
  locked_file: [400, "The PDF is locked with a password."],
  nothing_found: [400, "Nothing usable was found in the file."],
  reading_failed: [400, "The file could not be read in time."],
  import_not_ready: [400, "The import is not in a state that allows this."],
  unauthorized: [401, "Sign in first."],
  account_deleted: [401, "The account of this session was deleted."],
  wrong_code: [401, "The code is wrong or has expired."],
  invalid_token: [401, "The identity token was not accepted."],
  tour_limit: [402, `The free plan allows ${LIMITS.freeTours} active tours.`],
  premium_required: [402, "This needs Premium."],
  forbidden: [403, "Your role does not allow this."],
  not_invited: [403, "This server makes accounts only for people who were invited."],
  not_found: [404, "Not found."],
  invalid_invite: [404, "The invite code is wrong, used, revoked or expired."],
  tour_archived: [409, "The tour is archived."],
  changed_since: [409, "Someone else has changed it since."],
  held_back: [409, "It was not undone, since a move that goes with it could not be."],
  file_replaced: [409, "The file has been replaced since it was read."],
  not_deleted: [409, "It was not deleted, or has been restored already."],
  not_restorable: [410, `It was deleted over ${LIMITS.restorableDays} days ago, or its details were erased.`],
  event_deleted: [410, "The event was deleted."],
  leg_deleted: [410, "The leg was deleted."],
  party_deleted: [410, "The party was deleted."],
  too_large: [413, "The request is too large."],
  too_large_for_proxy: [413, "A proxy in front of the server refused the request for its size."],
  storage_full: [413, "The account has no room for these files. A tour's count against its owner."],
  file_too_large: [413, `A file may be at most ${LIMITS.fileBytes / 2 ** 20} MB.`],
  sheet_too_large: [
    413,
    `A spreadsheet may be at most ${LIMITS.sheetUnpackedBytes / 2 ** 20} MB once unpacked.`,
  ],
  unsupported_file: [415, "File type not supported"],
  old_spreadsheet: [415, "An .xls or locked workbook cannot be read. Save it as .xlsx, without a password."],
  too_often: [429, "Too many requests."],
  internal: [500, "The server failed."],
  unavailable: [503, "The database did not answer."],
  mail_unavailable: [503, "The mail server did not take the mail."],
  storage_unavailable: [503, "The file store did not answer, or is full."],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export function isRefusalCode(code: unknown): code is RefusalCode {
  return typeof code === "string" && Object.hasOwn(REFUSALS, code);
}

type Details = { field?: string; retryAfterSeconds?: number; message?: string };

/** Thrown by the rules, sent by the server as `{error}`, and thrown again by the app's client. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly field?: string;
  readonly retryAfterSeconds?: number;

  constructor(code: RefusalCode, { field, retryAfterSeconds, message }: Details = {}) {
    super(message ?? REFUSALS[code][1]);
    this.name = "Refusal";
    this.code = code;
    this.status = REFUSALS[code][0];
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
