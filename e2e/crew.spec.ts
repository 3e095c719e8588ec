import { enterTour } from "../dev/enterTour";
import { answer, tap } from "./support/account";
import { serverNow } from "./support/clock";
import { expect, test } from "./support/test";

test("a member is offered no invite or role controls, an editor can invite, and removal takes the tour", async ({
  people,
}) => {
  const [mina, joon] = [await people.create("Mina"), await people.create("Joon")];
  const tour = await enterTour(mina);
  await tour.addMember(joon, "member");
  const leg = await tour.addLeg({
    city: "Seoul",
    countryCode: "KR",
    startDate: "2027-03-05",
    endDate: "2027-03-05",
  });
  await tour.addEvent({
    legId: leg.id,
    type: "pickup",
    title: "Van",
    date: leg.startDate,
    connectedUserIds: [joon.id],
  });
  const [hers, his] = [await people.signIn(mina, { now: serverNow() }), await people.signIn(joon)];
  await his.getByTestId("tab-crew").click();
  await expect(his.getByTestId("member-row")).toHaveText([/Joon \(you\).*Member/, /Mina.*Owner/]);
  await expect(his.getByTestId("member-row").getByRole("button")).toHaveText([/Joon \(you\)/]);
  await expect(his.getByRole("button", { name: /invite/i })).toHaveCount(0);
  await his.goto(`/tour/${tour.id}/invite`);
  await expect(his.getByText("Your role on this tour doesn’t allow that.")).toBeVisible();

  await hers.getByTestId("tab-crew").click();
  await tap(hers, "Joon");
  await hers.getByRole("radio", { name: /^Promoter/ }).click();
  await expect(hers.getByText("takes them off the event they are connected to")).toBeVisible();
  await tap(hers, "Cancel");
  await hers.getByRole("radio", { name: /^Editor/ }).click();
  await expect(hers.getByRole("radio", { name: /^Editor/ })).toBeChecked();
  await expect(his.getByRole("radiogroup", { name: "Role" }).getByRole("radio")).toHaveText([
    /^Member/,
    /^Promoter/,
  ]);
  await tap(his, "Back");

  await tap(hers, "Remove from tour");
  await answer(hers, "Remove Joon?", "Remove from tour");
  await expect(hers.getByTestId("member-row")).toHaveCount(1);
  await his.getByTestId("tab-tours").click();
  await expect(his.getByRole("heading", { name: "No tours yet" })).toBeVisible();
});

test("an owner hands the tour over, once the other has room for it, and can then leave", async ({
  people,
}) => {
  const [mina, theo] = [await people.create("Mina"), await people.create("Theo")];
  const tour = await enterTour(mina);
  await tour.addMember(theo, "member");
  const [spare] = await Promise.all([enterTour(theo), enterTour(theo), enterTour(theo)]);
  const page = await people.signIn(mina);
  await page.getByTestId("tab-crew").click();
  await expect(page.getByTestId("member-row")).toHaveCount(2);
  await expect(page.getByRole("button", { name: "Leave tour" })).toHaveCount(0);

  await tap(page, "Theo");
  await tap(page, "Hand the tour over");
  await answer(page, "Make Theo the owner?", "Hand over");
  await expect(page.getByRole("alert")).toContainText("Theo already owns 3 active tours");
  await theo.api.patch(spare.path, { status: "archived" });
  await tap(page, "Hand the tour over");
  await answer(page, "Make Theo the owner?", "Hand over");
  await expect(page.getByTestId("member-row")).toHaveText([/Mina \(you\).*Editor/, /Theo.*Owner/]);

  await tap(page, "Leave tour");
  await answer(page, "Leave Spring Tour?", "Leave tour");
  await expect(page.getByTestId("member-row")).toHaveCount(0);
  expect((await tour.read(theo)).members).toMatchObject([{ userId: theo.id, role: "owner" }]);
});
