import { shiftDate } from "../../time/dates";

const STOPS = [
  ["London", "UK", "Koko"],
  ["Paris", "France", "La Cigale"],
  ["Brussels", "Belgium", "Ancienne Belgique"],
  ["Amsterdam", "Netherlands", "Paradiso"],
  ["Hamburg", "Germany", "Docks"],
  ["Copenhagen", "Denmark", "Vega"],
  ["Berlin", "Germany", "Astra"],
  ["Warsaw", "Poland", "Stodoła"],
  ["Prague", "Czechia", "Roxy"],
  ["Vienna", "Austria", "Gasometer"],
  ["Milan", "Italy", "Alcatraz"],
  ["Lisbon", "Portugal", "Coliseu"],
];
const SHOW_DAY = [
  ["08:00", "Breakfast", "Crew"],
  ["09:00", "Lobby call", "Crew"],
  ["10:00", "Load-in", "Crew"],
  ["13:00", "Lunch", "All"],
  ["14:00", "Lobby call", "Band"],
  ["14:30", "Line check", "Crew"],
  ["15:00", "Interview", "Band"],
  ["16:00", "Soundcheck", "All"],
  ["17:00", "Photo shoot", "Band"],
  ["17:30", "Dinner", "All"],
  ["18:15", "Meet & greet", "Band"],
  ["19:00", "Doors", "All"],
  ["19:30", "Support", "Crew"],
  ["20:10", "Changeover", "Crew"],
  ["20:30", "Show", "All"],
  ["22:30", "Load-out", "Crew"],
  ["23:00", "Curfew", "All"],
];

const dateOfStop = (stop: number) => shiftDate("2027-04-02", 2 * stop);

/** Twelve cities, a row a day. */
export const ROUTING = [
  ["Date", "City", "Country", "Venue", "Doors", "Show"],
  ...STOPS.map((stop, at) => [dateOfStop(at), ...stop, "19:00", "20:30"]),
];

/** The same tour with a row an event. Past 204 rows it goes round again. */
export function scheduleOf(length: number): string[][] {
  const rows = Array.from({ length }, (_, at) => {
    const stop = Math.floor(at / SHOW_DAY.length);
    const [city = "", , venue = ""] = STOPS[stop % STOPS.length] ?? [];
    const [time = "", title = "", party = ""] = SHOW_DAY[at % SHOW_DAY.length] ?? [];
    return [
      dateOfStop(stop),
      time,
      title,
      city,
      /Breakfast|Lobby/.test(title) ? `Hotel ${city}` : venue,
      party,
    ];
  });
  return [["Date", "Time", "Event", "City", "Place", "Party"], ...rows];
}

export const pasted = (rows: string[][]): string => rows.map((row) => row.join("\t")).join("\n");
