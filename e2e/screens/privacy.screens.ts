import { dayRow } from "../support/offline";
import { button, plannedTour } from "../support/planning";
import { expect, test } from "../support/screens";

const MORNING = { now: "2027-03-04T06:12+09:00", timezoneId: "Asia/Seoul" };

test("invites, roles and erasing", async ({ people, shot, t, allowProblem }) => {
  allowProblem(/404/);
  const { owner, tour, seoul } = await plannedTour(people);
  const [joon, theo] = [await people.create("Joon"), await people.create("Theo")];
  await tour.addMember(joon, "member");
  await tour.addMember(theo, "editor");
  await theo.api.post(`${tour.path}/invites`, { role: "member" });
  await theo.api.post(`${tour.path}/invites`, { role: "member", email: "sam@example.com" });
  const email = "sora@example.com";
  const { inviteCode } = await owner.api.post(`${tour.path}/invites`, { role: "promoter", email });
  const van = await tour.addEvent({
    legId: seoul.id,
    type: "pickup",
    title: "Van to the hall",
    startLocal: "2027-03-04T08:00",
    notes: "Passport M1234",
    connectedUserIds: [joon.id],
  });
  await tour.editEvent(van.id, { notes: "Passport M1235" });
  const correction = { editId: "correction", set: { notes: "Side door" }, reason: "M1235" };
  await owner.api.put(`${tour.path}/events/${van.id}`, correction);

  const his = await people.signIn(theo, MORNING);
  await his.goto(`/join/${inviteCode}`, { waitUntil: "commit" });
  await expect(his.getByText(t("crew.invite.alreadyOnTour"))).toBeVisible();

  const page = await people.signIn(owner, { ...MORNING, path: `/tour/${tour.id}/invite` });
  const role = (name) => page.getByRole("radio", { name: new RegExp(`^${t(`common.roles.${name}`)}`) });
  const answer = (name: string) =>
    page.getByRole("dialog").last().getByRole("button", { name, exact: true }).last().click();
  await page.getByText(t("crew.invite.byEmail"), { exact: true }).click();
  await page.getByRole("textbox").fill(email);
  await expect(role("promoter")).toBeChecked();
  await role("member").click();
  await button(page, t("crew.invite.send")).click();
  await shot(page, "invite-other-role");
  await answer(t("crew.changeRole.action"));
  await expect(page.getByText(t("crew.invite.sent", { email }))).toBeVisible();

  await page.goto("/crew");
  await page.getByText("Theo", { exact: true }).click();
  await button(page, t("crew.remove.action")).click();
  await expect(page.getByRole("checkbox")).toBeChecked();
  await shot(page, "remove-member");
  await answer(t("crew.remove.action"));
  await expect(his.getByText(t("crew.lost.removed", { tour: "Spring 2027" }))).toBeVisible();
  expect(JSON.stringify(await owner.api.get(`${tour.path}/invites`))).not.toContain(theo.id);
  await shot(his, "removed-notice");
  await button(his, t("crew.lost.dismiss")).click();
  await expect(his.getByText(t("crew.lost.gone"))).toBeHidden();

  await page.getByText("Joon", { exact: true }).click();
  await role("promoter").click();
  await expect(page.getByText(t("crew.changeRole.orphans", { count: 1 }))).toBeVisible();
  await answer(t("crew.changeRole.action"));
  await expect(role("promoter")).toBeChecked();
  await page.goto("/today");
  await expect(page.getByText(t("crew.nobody.events", { count: 1 }))).toBeVisible();
  await shot(page, "nobodys-event");
  await page
    .getByRole("button", { name: `${van.title} ·` })
    .first()
    .click();
  await page.getByText(t("crew.nobody.name"), { exact: true }).filter({ visible: true }).click();
  await page.getByRole("checkbox", { name: t("common.everyone") }).click();
  await answer(t("common.done"));
  await button(page, t("editor.saveChanges")).click();

  await dayRow(page, van.title).click();
  await button(page, t("changes.erase.action")).click();
  await shot(page, "erase-choice");
  await answer(t("fields.notes"));
  await answer(t("changes.erase.confirm"));
  await expect(page.getByText(t("changes.erase.choose"))).toBeHidden();
  await button(page, t("changes.erase.action")).click();
  await answer(t("fields.reason"));
  await shot(page, "erase-reasons");
  await answer(t("changes.erase.confirm"));
  await page.getByText(t("changes.erase.value")).scrollIntoViewIfNeeded();
  await expect(page.getByText(/M123/)).toHaveCount(0);
  await shot(page, "erased-notes");

  await owner.api.delete(`${tour.path}/events/${van.id}`);
  await button(page, t("changes.erase.allAction")).click();
  await answer(t("changes.erase.confirm"));
  await expect(button(page, t("changes.restore.button"))).toBeHidden();
  await expect(page.getByText(/Van to the hall|Side door/).filter({ visible: true })).toHaveCount(0);
  await shot(page, "erased-event");
});
