export const contacts = {
  call: { label: "Call", named: "Call {{name}}" },
  message: { label: "Message", named: "Message {{name}}" },
  cannotOpen: "This device has no app for that. The number is {{phone}}.",
  phone: {
    label: "Phone",
    otherCountry: "Another country",
    chooseCountry: "Choose the country",
    noCountry: "No country by that name has such a number. Check the digits.",
    typeCode: "Begin with + and the country code, like +82.",
  },
  event: {
    add: "Add a contact",
    addHint: "The driver, or someone at the venue",
    name: "Contact’s name",
    nameExample: "Name and job",
    remove: "Remove the contact",
  },
  member: {
    edit: "Edit job, phone and ticket name",
    job: "Job",
    jobExample: "Bus driver",
    phoneHint: "The crew can see it. Promoters can’t.",
    plannersPhoneHint: "The crew and promoters can see it.",
    ticketName: "Name on tickets",
    ticketNameExample: "As in the passport",
    ticketNameHint:
      "Listed only for this person, the owner and editors. The crew can still open the tickets, and read it there.",
  },
};
