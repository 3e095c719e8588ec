/** The language's tag, "Please take me to" in it, and the countries whose drivers read it. */
const LANGUAGES: [tag: string, request: string, countries: string][] = [
  ["ar", "من فضلك، أوصلني إلى هذا العنوان", "AE BH DZ EG JO KW LB MA OM QA SA TN"],
  ["bg", "Моля, закарайте ме на този адрес", "BG"],
  ["cs", "Odvezte mě prosím na tuto adresu", "CZ"],
  ["da", "Kør mig venligst til denne adresse", "DK"],
  ["de", "Bitte fahren Sie mich zu dieser Adresse", "AT CH DE LI"],
  ["el", "Παρακαλώ, πηγαίνετέ με εδώ", "CY GR"],
  [
    "es",
    "Por favor, lléveme a esta dirección",
    "AR BO CL CO CR CU DO EC ES GT HN MX NI PA PE PR PY SV UY VE",
  ],
  ["et", "Palun viige mind sellele aadressile", "EE"],
  ["fi", "Veisittekö minut tähän osoitteeseen?", "FI"],
  ["fil", "Pakihatid po ako rito", "PH"],
  ["he", "בבקשה קח אותי לכתובת הזאת", "IL"],
  ["hi", "कृपया मुझे इस पते पर ले चलिए", "IN"],
  ["hr", "Molim vas, odvezite me na ovu adresu", "BA HR"],
  ["hu", "Kérem, vigyen erre a címre", "HU"],
  ["id", "Tolong antar saya ke alamat ini", "ID"],
  ["is", "Vinsamlegast keyrðu mig hingað", "IS"],
  ["it", "Per favore, mi porti a questo indirizzo", "IT SM"],
  ["ja", "こちらまでお願いします", "JP"],
  ["ko", "이곳으로 가 주세요", "KR"],
  ["lt", "Prašau nuvežti mane šiuo adresu", "LT"],
  ["lv", "Lūdzu, aizvediet mani uz šo adresi", "LV"],
  ["ms", "Tolong hantar saya ke alamat ini", "BN MY"],
  ["nb", "Vennligst kjør meg til denne adressen", "NO"],
  ["nl", "Wilt u mij naar dit adres brengen?", "BE NL"],
  ["pl", "Proszę mnie zawieźć pod ten adres", "PL"],
  ["pt", "Por favor, leve-me a este endereço", "BR PT"],
  ["ro", "Vă rog să mă duceți la această adresă", "MD RO"],
  ["ru", "Пожалуйста, отвезите меня по этому адресу", "BY KG KZ RU"],
  ["sk", "Odvezte ma, prosím, na túto adresu", "SK"],
  ["sl", "Prosim, peljite me na ta naslov", "SI"],
  ["sr-Latn", "Molim vas, odvezite me na ovu adresu", "ME RS"],
  ["sv", "Kan du köra mig till den här adressen?", "SE"],
  ["th", "กรุณาไปส่งตามที่อยู่นี้", "TH"],
  ["tr", "Lütfen beni bu adrese götürün", "TR"],
  ["uk", "Будь ласка, відвезіть мене за цією адресою", "UA"],
  ["vi", "Làm ơn đưa tôi đến địa chỉ này", "VN"],
  ["zh-CN", "请送我到这个地址", "CN"],
  ["zh-HK", "請載我到這個地址", "HK MO"],
  ["zh-TW", "請載我到這個地址", "TW"],
  // These two are last, since they are some countries' second language.
  ["en", "Please take me to", "CA IN"],
  ["fr", "Conduisez-moi à cette adresse, s’il vous plaît", "BE CA CH DZ FR LU MA MC TN"],
];

type DriverLanguage = { tag: string; request: string };

/** What a country's drivers read, the more common language first. It is English where no other is listed. */
export function driverLanguages(country: string | null): DriverLanguage[] {
  const listed = LANGUAGES.filter(([, , countries]) => country && countries.includes(country));
  const read = listed.length > 0 ? listed : LANGUAGES.filter(([tag]) => tag === "en");
  return read.map(([tag, request]) => ({ tag, request }));
}

export function languageOf(country: string | null): string {
  return driverLanguages(country)[0]?.tag ?? "en";
}
