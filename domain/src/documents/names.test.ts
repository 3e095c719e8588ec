import fc from "fast-check";
import { expect, test } from "vitest";

import { suggestHolder } from "./holders";
import { findMyPage, findPeople } from "./myPage";
import { crewOf } from "./testing/crew";

const pass = (name, flight = "KE 0703") => `Boarding pass\nPassenger\n${name}\tICN\t${flight}\nSeat 34A`;

function pageOf(texts, me, ...others) {
  const people = crewOf(me, ...others);
  const { certainty, page } = findMyPage(texts, { userId: people[0].userId, people, flightNumber: "KE703" });
  return `${certainty} ${page}`;
}

test.each([
  ["Seo-yeon Lee", "KE703_LEE_SEOYEON"],
  ["Seo-yeon Lee", "LEE/SEOYEON MS"],
  ["Seo-yeon Lee", "LEE/SEO YEON"],
  ["김민준=KIM MINJUN", "KIM/MINJUNMR"],
  ["김민준=KIM MINJUN", "Minjun Kim"],
  ["김민준=KIM/MIN JUN MR", "승객명 KIM MINJUN"],
  ["김민준", "김민준님".normalize("NFD")],
  ["Jörg Müller", "MUELLER/JOERG"],
  ["Jörg Müller", "MULLER/JORG"],
  ["김민준 Minjun Kim", "KIM/MINJUN"],
  ["김민준 FOH", "김민준"],
  ["Jan van der Berg", "VANDERBERG/JAN MR"],
  ["Anne-Marie Smith-Jones", "SMITH JONES/ANNE MARIE"],
  ["Nguyễn Văn An", "NGUYEN/VAN AN"],
  ["Łukasz Weiß", "WEISS/LUKASZ"],
  ["Mina Park", "Park, Mina"],
  ["Mina Park", "Ms Mina PARK"],
  ["Mina Park", "PARK / MINA"],
  ["山田 太郎", "山田太郎"],
  ["Joerg Mueller", "Jörg Müller"],
  ["Siobhán O’Brien (FOH)", "OBRIEN/SIOBHAN MISS"],
])("%s is found as %s, on a page and in a file's name alike", (member, written) => {
  expect(pageOf([pass("HAN/JIWOO"), pass(written)], member, "Jiwoo Han")).toBe("found 2");
  expect(suggestHolder(`${written}.pdf`, crewOf(member, "Jiwoo Han"))).toBe(member.split("=")[0]);
});

test.each([
  ["김민준=KIM MINJUN", "KIM/MINJUNG"],
  ["김민준", "KE703_KIM_MINJUN"],
  ["Mina Park", "Mina Cho"],
  ["Mina Park", "Mina CHO"],
  ["Lin An", "LI/NAN"],
  ["Jimin Seo", "JI MINSEO"],
  ["서민지=SEO/MIN JI", "JI/SEO MIN"],
  ["Austin Reed", "Hilton Austin voucher"],
])("%s is not guessed to be %s", (member, written) => {
  expect(pageOf(["", pass(written)], member)).toBe("none 1");
  expect(suggestHolder(`${written}.pdf`, crewOf(member))).toBeNull();
});

test.each([
  ["a longer name", "Min Kim", "KIM/MIN JUN"],
  ["a longer name that is broken over two lines", "Min Kim", "KIM/MIN\nJUN MR"],
  ["the same with its title run on", "Min Kim", "KIM/MIN\nJUNMR"],
  ["the same with no title", "Min Kim", "KIM/MIN\nJUN"],
  ["the same with a hyphen", "Min Kim", "KIM/MIN-\nJUN"],
  ["the same with no slash", "Min Kim", "KIM MIN\nJUN"],
  ["the same in a table's cell", "Min Kim", "KIM/MIN\t34A\nJUN"],
  ["two more names below", "Anne Smith", "SMITH/ANNE\nMARIE LOUISE"],
  ["a longer name that is broken over three lines", "Anne Smith", "SMITH/\nANNE\nMARIE MS"],
  ["a shorter name over a date", "Minjun Kim", "KIM/MIN\nJUN 12"],
  ["a shorter name over an airport", "Jihan Kim", "KIM/JI\nHAN"],
  ["a shorter name over its class", "Carly Smith", "SMITH/CARL\nY"],
  ["a longer Korean name", "김민준", "김민준호"],
  ["two lines of a list", "Mina Park", "LEE/MINA\nPARK/JISOO"],
  ["a name of one word", "Mina", "CHO/MINA"],
  ["a given name after a comma", "Jun Seo", "Park, Jun Seo"],
  ["a given name after a spaced slash", "Jun Seo", "PARK / JUNSEO"],
  ["a given name beside capitals", "John Paul", "John Paul JONES"],
  ["the contact on a stranger's pass", "Mina Park", "John Doe\nContact: Ms Mina Park"],
  ["the booker on a Korean pass", "박미나", "김민준\n예약자명 박미나"],
  ["a companion", "Mina Park", "DOE/JOHN\nTravelling with PARK/MINA"],
  ["any other name beside a stranger's", "Mina Park", "KIM/MINJUN\nTour manager: Mina Park"],
  ["the person who booked", "Mina Park", "HAN/JIWOO\nBooked by Mina Park"],
])("a page is not called mine for %s", (_, member, written) => {
  expect(pageOf(["", pass(written)], member, "Jiwoo Han")).toBe("unsure 2");
});

test.each(["KIM/MIN\nJUN MR", "KIM/MIN\nJUNMR", "KIM/\nMINJUN"])(
  "a name that is broken over two lines, as in %j, is found",
  (written) => {
    expect(pageOf([pass("KIM/MIN"), pass(written)], "Minjun Kim", "Min Kim")).toBe("found 2");
  },
);

test.each(["AMS 14:30", "FROM\tTO", "CARRIER:", "Seoul"])(
  "%j under a name is not taken for the rest of it",
  (below) => {
    expect(pageOf(["", pass(`PARK/MINA\n${below}`)], "Mina Park")).toBe("found 2");
  },
);

test.each(["/", " "])("nor is the next name of a list that parts them with %j", (gap) => {
  const party = ["Mina Park", "Jiwoo Han"];
  expect(findPeople([`PARK${gap}MINA\nHAN${gap}JIWOO`], crewOf(...party))).toEqual(party);
});

test("of several pages, mine is the pass with this flight, and neither the list nor one that I booked", () => {
  const booked = (text) => `${text}\nBooked by Mina Park`;
  const passes = [pass("PARK/MINA", "KE7031"), pass("HAN/JIWOO"), pass("PARK/MINA"), pass("DOE/JOHN")];
  const texts = ["KE703\nPARK/MINA\nHAN/JIWOO\nLEE/SORA", ...passes.map(booked)];
  expect(pageOf(texts, "Mina Park", "Jiwoo Han", "Sora Lee")).toBe("found 4");
});

test("a cover with my name is not my page, though a voucher with only my name is", () => {
  expect(pageOf(["Tickets for Mina Park", pass("PARK/MINA JANE")], "Mina Park")).toBe("unsure 2");
  expect(pageOf(["Room 1\nJiwoo Han", "Room 2\nMina Park"], "Mina Park", "Jiwoo Han")).toBe("found 2");
  const party = ["Mina Park", "Jiwoo Han", "Sora Lee"];
  expect(findPeople(["Mina Park, Jiwoo Han / Sora Lee"], crewOf(...party))).toEqual(party);
});

test("my name on tickets comes before my stage name, and namesakes choose for themselves", () => {
  expect(pageOf([pass("PARK/JAY"), pass("PARK/JAEBEOM")], "Jay Park=PARK JAEBEOM")).toBe("found 2");
  const twins = ["김민준=KIM MINJUN", "Minjun Kim"];
  expect(pageOf(["", pass("KIM/MINJUN")], ...twins)).toBe("unsure 2");
  expect(findPeople([pass("KIM/MINJUN"), pass("HAN/JIWOO")], crewOf(...twins, "Jiwoo Han"))).toEqual([
    "Jiwoo Han",
  ]);
});

test("in a party whose names differ by a syllable, each finds their own pass, and nobody is given another's", () => {
  const given = fc.shuffledSubarray(["MIN", "JUN", "JUNG", "SEO", "A"], { minLength: 1, maxLength: 2 });
  const traveller = fc.record({
    family: fc.constantFrom("KIM", "LEE"),
    given,
    space: fc.constantFrom("", " ", "-"),
    title: fc.constantFrom("", " MR", "MS"),
    isBooked: fc.boolean(),
  });
  const nameOf = ({ family, given }) => `${family} ${given.join("")}`;
  fc.assert(
    fc.property(
      fc.uniqueArray(traveller, { selector: nameOf, minLength: 2, maxLength: 25, size: "max" }),
      (party) => {
        const booked = party.filter(({ isBooked }) => isBooked);
        const texts = booked.map(({ family, given, space, title }) =>
          pass(`${family}/${given.join(space)}${title}`),
        );
        for (const one of party) {
          // A member's phone knows no name on tickets but their own.
          const found = pageOf(texts, `나=${nameOf(one)}`);
          expect(found).toMatch(
            one.isBooked ? new RegExp(`^found ${booked.indexOf(one) + 1}$`) : /^(none|unsure)/,
          );
        }
      },
    ),
    { seed: 21, numRuns: 60 },
  );
});
