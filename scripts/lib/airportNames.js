// What our sources lack. These lists are model-labelled.

/** The main airports of cities that have several, since the sources have no passenger numbers. */
export const MAIN_AIRPORTS =
  `ICN GMP PUS HND NRT KIX ITM NGO CTS TPE TSA PEK PKX PVG SHA BKK DMK SIN KUL CGK MNL DXB AUH IST SAW TLV
  SYD MEL BNE PER AKL LHR LGW STN LTN LCY GLA BFS CDG ORY AMS BRU BER FRA DUS HAM MUC MXP LIN FCO VCE MAD ARN GOT OSL
  CPH HEL KEF WAW OTP KBP SVO JFK EWR LGA LAX BUR SFO OAK SEA PDX SAN SMF LAS PHX TUS DEN SLC DFW DAL IAH HOU AUS SAT
  MSY ORD MDW DTW MSP MCI STL CLE CMH CVG PIT PHL IAD DCA BWI BOS ATL MIA MCO TPA ORF YYZ YUL YVR YEG MEX GRU CGH GIG
  SDU EZE AEP JNB`.split(/\s+/);

/** What crews call an airport, where that is no word of its names. */
export const NICKNAMES = new Map([
  ["HND", "Haneda"],
  ["ITM", "Itami"],
]);

/** The name in Korean and then, where the country writes in a third script, in that. */
const NAMES = `
  ICN 인천국제공항; GMP 김포국제공항; PUS 김해국제공항; CJU 제주국제공항; TAE 대구국제공항; CJJ 청주국제공항
  MWX 무안국제공항; YNY 양양국제공항; KWJ 광주공항; RSU 여수공항; USN 울산공항; KPO 포항경주공항; HIN 사천공항
  KUV 군산공항; WJU 원주공항
  HND 하네다 공항|羽田空港; NRT 나리타 국제공항|成田国際空港; KIX 간사이 국제공항|関西国際空港; ITM 이타미 공항|伊丹空港
  NGO 주부 국제공항|中部国際空港; CTS 신치토세 공항|新千歳空港; FUK 후쿠오카 공항|福岡空港; OKA 나하 공항|那覇空港
  UKB 고베 공항|神戸空港; SDJ 센다이 공항|仙台空港; HIJ 히로시마 공항|広島空港; KMJ 구마모토 공항|熊本空港
  KOJ 가고시마 공항|鹿児島空港; KIJ 니가타 공항|新潟空港; KMQ 고마쓰 공항|小松空港; MYJ 마쓰야마 공항|松山空港
  PEK 베이징 서우두 국제공항|北京首都国际机场; PKX 베이징 다싱 국제공항|北京大兴国际机场
  PVG 상하이 푸둥 국제공항|上海浦东国际机场; SHA 상하이 훙차오 국제공항|上海虹桥国际机场
  CAN 광저우 바이윈 국제공항|广州白云国际机场; SZX 선전 바오안 국제공항|深圳宝安国际机场
  CTU 청두 솽류 국제공항|成都双流国际机场; TFU 청두 톈푸 국제공항|成都天府国际机场
  CKG 충칭 장베이 국제공항|重庆江北国际机场; HGH 항저우 샤오산 국제공항|杭州萧山国际机场
  NKG 난징 루커우 국제공항|南京禄口国际机场; WUH 우한 톈허 국제공항|武汉天河国际机场
  XIY 시안 셴양 국제공항|西安咸阳国际机场; TAO 칭다오 자오둥 국제공항|青岛胶东国际机场
  HKG 홍콩 국제공항|香港國際機場; MFM 마카오 국제공항|澳門國際機場; TPE 타오위안 국제공항|臺灣桃園國際機場
  TSA 쑹산 공항|臺北松山機場; KHH 가오슝 국제공항|高雄國際機場; RMQ 타이중 국제공항|臺中國際機場
  BKK 수완나품 공항|ท่าอากาศยานสุวรรณภูมิ; DMK 돈므앙 국제공항|ท่าอากาศยานดอนเมือง
  HKT 푸껫 국제공항|ท่าอากาศยานภูเก็ต; CNX 치앙마이 국제공항|ท่าอากาศยานเชียงใหม่
  SGN 떤선녓 국제공항|Sân bay quốc tế Tân Sơn Nhất; HAN 노이바이 국제공항|Sân bay quốc tế Nội Bài
  CGK 수카르노 하타 국제공항|Bandara Internasional Soekarno-Hatta
  SIN 창이 공항; KUL 쿠알라룸푸르 국제공항; MNL 니노이 아키노 국제공항; SYD 시드니 공항; MEL 멜버른 공항
  DXB 두바이 국제공항|مطار دبي الدولي; AUH 자이드 국제공항|مطار زايد الدولي; DOH 하마드 국제공항|مطار حمد الدولي
  RUH 킹 칼리드 국제공항|مطار الملك خالد الدولي; JED 킹 압둘아지즈 국제공항|مطار الملك عبد العزيز الدولي
  CAI 카이로 국제공항|مطار القاهرة الدولي; TLV 벤구리온 공항|נמל התעופה בן גוריון
  ATH 아테네 국제공항|Διεθνής Αερολιμένας Αθηνών; SOF 소피아 공항|Летище София
  SVO 셰레메티예보 국제공항|Аэропорт Шереметьево; BSZ 마나스 국제공항|Аэропорт Манас; ALA 알마티 국제공항|Аэропорт Алматы
  IST 이스탄불 공항|İstanbul Havalimanı; SAW 사비하 괵첸 국제공항|Sabiha Gökçen Havalimanı
  LHR 히스로 공항; LGW 개트윅 공항; STN 스탠스테드 공항; LTN 루턴 공항; LCY 런던 시티 공항; GLA 글래스고 공항
  CDG 샤를 드골 공항; ORY 오를리 공항; AMS 스히폴 공항; BRU 브뤼셀 공항; BER 베를린 브란덴부르크 공항
  FRA 프랑크푸르트 공항; MUC 뮌헨 공항; DUS 뒤셀도르프 공항; HAM 함부르크 공항; MXP 말펜사 공항; LIN 리나테 공항
  FCO 피우미치노 공항; MAD 마드리드 바라하스 공항; BCN 바르셀로나 엘프라트 공항; ARN 알란다 공항; OSL 오슬로 공항
  CPH 코펜하겐 공항; WAW 바르샤바 쇼팽 공항; KEF 케플라비크 국제공항
  JFK 존 F. 케네디 국제공항; EWR 뉴어크 리버티 국제공항; LGA 라과디아 공항; LAX 로스앤젤레스 국제공항
  SFO 샌프란시스코 국제공항; SEA 시애틀 터코마 국제공항; LAS 해리 리드 국제공항; ORD 오헤어 국제공항; MDW 미드웨이 국제공항
  DFW 댈러스 포트워스 국제공항; IAH 조지 부시 인터콘티넨털 공항; IAD 덜레스 국제공항; DCA 로널드 레이건 공항
  ATL 애틀랜타 국제공항; BOS 로건 국제공항; MIA 마이애미 국제공항; MCO 올랜도 국제공항; YYZ 토론토 피어슨 국제공항
  YVR 밴쿠버 국제공항; YUL 몬트리올 트뤼도 국제공항; MEX 멕시코시티 국제공항; GRU 과룰류스 국제공항; EZE 에세이사 국제공항`;

export const OTHER_NAMES = new Map(
  NAMES.trim()
    .split(/\s*[;\n]\s*/)
    .map((entry) => [entry.slice(0, 3), entry.slice(4).split("|")]),
);
