import { catchCalls } from "../support/calls";
import { enterPacificTour } from "../support/pacificTour";
import { button, picker, textbox } from "../support/planning";
import { expect, test } from "../support/screens";

test("someone to ring", async ({ people, shot, t, language }) => {
  const [mina, joon] = [await people.create("Mina Seo"), await people.create("Joon Bae")];
  const tour = await enterPacificTour(mina, language);
  const { say } = tour;
  await tour.addMember(joon, "member");
  await tour.invite("member", "sam@example.com");
  const drummer = { job: say("Drums", "드럼"), phone: "+44 7700 900123", ticketName: "BAE JOON HO" };
  await joon.api.patch(`${tour.path}/members/${joon.id}`, drummer);
  const driver = say("Mr Park, driver", "박준호 기사님");
  await tour.editEvent(tour.pickup.id, {
    contactName: driver,
    contactPhone: "+82 10-0000-0201",
    destinationName: tour.flight.locationName,
    destinationAddress: tour.flight.address,
    notes: say("Black van at the side entrance\nTolls are paid", "옆문 앞 검은색 승합차\n통행료 결제 완료"),
  });

  const page = await people.signIn(mina, { now: "2027-03-05T06:48+09:00" });
  await expect(button(page, t("contacts.call.named", { name: driver }))).toBeVisible();
  await shot(page, "contact-today");

  await page.getByTestId("tab-crew").click();
  await page.getByTestId("member-row").getByRole("button").first().click();
  await textbox(page, t("contacts.member.job")).fill(say("Tour manager", "투어 매니저"));
  await textbox(page, t("contacts.phone.label")).fill("030 23125 010");
  await page
    .getByText(new RegExp(`^(${t("contacts.phone.otherCountry")}|${t("contacts.phone.chooseCountry")})$`))
    .click();
  await textbox(page, t("editor.leg.searchCountry")).fill(say("Ger", "독일"));
  await page.getByRole("radio", { name: say("Germany", "독일") }).click();
  await expect(textbox(page, t("contacts.phone.label"))).toHaveValue("+49 30 23125010");
  await page.context().setOffline(true);
  await button(page, t("common.save")).click();
  await expect(page.getByRole("alert")).toContainText(t("errors.offline"));
  await shot(page, "member-editor-offline");
  await page.context().setOffline(false);
  await button(page, t("common.save")).click();
  await expect(page.getByTestId("member-row").getByText(say("Tour manager", "투어 매니저"))).toBeVisible();
  await shot(page, "crew-jobs");

  await page.getByText(drummer.job).click();
  const calls = await catchCalls(page);
  await button(page, t("contacts.message.named", { name: joon.name })).click();
  expect(await calls()).toEqual(["sms:+447700900123"]);
  await shot(page, "member-details");
  await button(page, t("contacts.member.edit")).click();
  await expect(textbox(page, t("contacts.member.ticketName"))).toHaveValue(drummer.ticketName);

  await page.goto(`/tour/${tour.id}/event/${tour.pickup.id}`);
  await button(page, t("contacts.message.named", { name: driver })).scrollIntoViewIfNeeded();
  await shot(page, "contact-event");

  await page.goto(`/tour/${tour.id}/edit-event/${tour.flight.id}`);
  await picker(page, t("contacts.event.add")).click();
  const phone = textbox(page, t("fields.contactPhone"));
  await phone.evaluate((input) => input.scrollIntoView({ block: "center" }));
  await shot(page, "contact-editor");
  await picker(page, driver).click();
  await expect(phone).toHaveValue("+82 10-0000-0201");
  await phone.fill("010-2345-6789");
  await expect(page.getByText("+82 10 2345 6789")).toBeVisible();
  await shot(page, "contact-country");
});
