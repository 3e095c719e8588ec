export const practice = {
  offer: {
    title: "Try it on a sample tour",
    text: "Three steps, under a minute: find a pickup, see what changed, open a ticket.",
    start: "Start the practice",
  },
  label: "Practice · sample tour",
  skip: "Skip",
  next: "Next",
  replay: "Replay",
  step: "Step {{number}} of {{total}}",
  steps: {
    pickup: {
      title: "Find your pickup",
      text: "Your next journey is always the top card: when, where, and a way to get there.",
      next: "Next: see what changed",
    },
    change: {
      title: "Your pickup moved",
      text: "The bell opens this list. The old time is crossed out and the new one is bold.",
      next: "Next: open your ticket",
    },
    ticket: {
      title: "Your ticket, without signal",
      text: "It is one tap from the top card. Save it offline beforehand, and it opens anywhere.",
      next: "Finish",
    },
  },
  sample: {
    tour: "Sample tour",
    manager: "Marcus Bell",
    city: "Seoul",
    pickup: "Van to Incheon Airport",
    lobby: "Hotel Maru, main lobby",
    hotelAddress: "112 Yanghwa-ro, Mapo-gu, Seoul",
    flight: "KE017 to Los Angeles",
    from: "Incheon Airport (ICN)",
    fromAddress: "446 Je2terminal-daero, Jung-gu, Incheon",
    to: "Los Angeles Airport (LAX)",
    ticket: "Sample ticket",
  },
};
