import { LIMITS } from "@lobbycall/domain/limits";

import { review } from "./review";
import { sheet } from "./sheet";

export const imports = {
  title: "Import itinerary",
  choose: {
    title: "Skip the typing",
    text: "Turn an itinerary PDF or a day sheet photo into a draft. Nothing joins a tour until you save it.",
    limits: `PDF, JPG, PNG or HEIC, in English or Korean.\nUp to ${LIMITS.fileBytes / 2 ** 20} MB and ${LIMITS.importPages} pages.`,
    unfinished: "Unfinished imports",
    states: { analyzing: "Being read", review: "Ready to review", failed: "Couldn’t be read" },
  },
  uploading: "Uploading your file",
  reading: {
    title: "Reading your itinerary",
    waiting: "Waiting for its turn",
    page: "Page {{page}} of {{pages}}",
    drafting: "Drafting the tour",
    mayLeave: "You can leave this screen. The draft will wait under Import itinerary.",
  },
  failed: { title: "No draft from this file", another: "Choose another file" },
  closed: { saved: "Saved as a tour", discarded: "This import was discarded", open: "Open the tour" },
  unavailable: "Couldn’t open this import",
  review,
  sheet,
  discard: {
    title: "Discard this import?",
    text: "The draft and the uploaded file will be deleted.",
    confirm: "Discard",
  },
  document: {
    title: "Read with AI",
    reading: "Reading the document",
    failed: "Couldn’t read this document",
    check: "Check these against the document. Nothing is saved yet.",
    readOnly: "Check these against the document. Only someone who can change it can keep them.",
    again: "Read the new file",
    replaced: "The file has been replaced since this was read.",
    dateExample: "Year first, like 2027-03-05",
    view: "View document",
    more: "Show all fields",
    keep: "Keep with document",
    kept: "Kept with the document",
  },
  fields: {
    passenger: "Passenger or guest",
    flightNumber: "Flight",
    from: "From",
    to: "To",
    date: "Date",
    time: "Departure",
    seat: "Seat",
    hotel: "Hotel",
    address: "Address",
    checkIn: "Check-in",
    checkOut: "Check-out",
    bookingReference: "Booking reference",
  },
};
