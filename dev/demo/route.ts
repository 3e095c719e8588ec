// The cities, venues and airports are real. The band, its people, its hotels and its bookings are invented,
// and its phone numbers are from ranges that ring nobody.

export type Place = {
  name: string;
  address: string;
  localAddress?: string | null;
  lat?: number;
  lng?: number;
};
type Contact = { contactName: string; contactPhone: string };
export type Stop = {
  leg: { city: string; countryCode: string; timezone: string };
  airport: string;
  venue: Place;
  hotel: Place;
  driver: Contact;
  stageManager: Contact;
  /** To the next stop. */
  flight?: { carrier: string; flightNumber: string; minutes: number };
};

export const TOKYO: Stop = {
  leg: { city: "Tokyo", countryCode: "JP", timezone: "Asia/Tokyo" },
  airport: "NRT",
  driver: { contactName: "Mr Sato, driver", contactPhone: "+81 90-0000-0101" },
  stageManager: { contactName: "Yui Mori, stage manager", contactPhone: "+81 3-0000-0102" },
  venue: {
    name: "Zepp Haneda",
    address: "1-1-4 Hanedakuko, Ota-ku, Tokyo",
    localAddress: "Zepp 羽田\n東京都大田区羽田空港1-1-4",
  },
  hotel: {
    name: "Hotel Tsukikage",
    address: "4-chome Takanawa, Minato-ku, Tokyo",
    localAddress: "ホテル月影\n東京都港区高輪4丁目",
  },
  flight: { carrier: "Korean Air", flightNumber: "KE704", minutes: 165 },
};

export const SEOUL: Stop = {
  leg: { city: "Seoul", countryCode: "KR", timezone: "Asia/Seoul" },
  airport: "ICN",
  driver: { contactName: "Mr Park, driver", contactPhone: "+82 10-0000-0201" },
  stageManager: { contactName: "Hana Lim, stage manager", contactPhone: "+82 10-0000-0202" },
  venue: {
    name: "YES24 Live Hall",
    address: "20 Gucheonmyeon-ro, Gwangjin-gu, Seoul",
    localAddress: "예스24 라이브홀\n서울특별시 광진구 구천면로 20",
    lat: 37.5457,
    lng: 127.1079,
  },
  hotel: {
    name: "Hotel Noeul Mapo",
    address: "45 Yanghwa-ro, Mapo-gu, Seoul",
    localAddress: "호텔 노을 마포\n서울특별시 마포구 양화로 45",
    lat: 37.5509,
    lng: 126.9139,
  },
  flight: { carrier: "Korean Air", flightNumber: "KE17", minutes: 660 },
};

export const LOS_ANGELES: Stop = {
  leg: { city: "Los Angeles", countryCode: "US", timezone: "America/Los_Angeles" },
  airport: "LAX",
  driver: { contactName: "Luis, driver", contactPhone: "+1 213 555 0117" },
  stageManager: { contactName: "Dee Walker, stage manager", contactPhone: "+1 213 555 0142" },
  venue: {
    name: "The Wiltern",
    address: "3790 Wilshire Blvd, Los Angeles, CA 90010",
    lat: 34.0615,
    lng: -118.3089,
  },
  hotel: { name: "The Marigold", address: "3500 W 6th St, Los Angeles, CA 90020" },
  flight: { carrier: "British Airways", flightNumber: "BA280", minutes: 625 },
};

export const LONDON: Stop = {
  leg: { city: "London", countryCode: "GB", timezone: "Europe/London" },
  airport: "LHR",
  driver: { contactName: "Imran, driver", contactPhone: "+44 7700 900461" },
  stageManager: { contactName: "Fran Okafor, stage manager", contactPhone: "+44 20 7946 0018" },
  venue: { name: "Roundhouse", address: "Chalk Farm Rd, London NW1 8EH", lat: 51.5432, lng: -0.1519 },
  hotel: { name: "The Lockkeeper", address: "Jamestown Rd, London NW1 7BY" },
  flight: { carrier: "British Airways", flightNumber: "BA984", minutes: 115 },
};

export const BERLIN: Stop = {
  leg: { city: "Berlin", countryCode: "DE", timezone: "Europe/Berlin" },
  airport: "BER",
  driver: { contactName: "Jonas, driver", contactPhone: "+49 30 23125 010" },
  stageManager: { contactName: "Elif Kaya, stage manager", contactPhone: "+49 30 23125 020" },
  venue: { name: "Columbiahalle", address: "Columbiadamm 13-21, 10965 Berlin" },
  hotel: { name: "Hotel in Kreuzberg", address: "" },
};
