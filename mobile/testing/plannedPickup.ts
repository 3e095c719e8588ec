import { SIGN_IN_CODE } from "../../dev/memoryBackend/accounts";
import { newId } from "../src/device/newId";

export const edit = (set) => ({ editId: newId(), set });

/** On a memory server, a new manager plans the tour "Spring", with a pickup in Seoul on 5 March at 08:00. */
export async function planPickup(server, title) {
  const { token } = await server({}).auth.signInWithCode({
    email: `${newId()}@example.com`,
    code: SIGN_IN_CODE,
  });
  const [manager, tourId, legId, pickupId] = [server({ token }), newId(), newId(), newId()];
  await manager.tours.create({ id: tourId, name: "Spring", defaultTimezone: "Asia/Seoul" });
  const leg = { city: "Seoul", countryCode: "KR", startDate: "2027-03-04", endDate: "2027-03-06" };
  await manager.legs.edit(tourId, legId, edit(leg));
  await manager.events.edit(
    tourId,
    pickupId,
    edit({ legId, type: "pickup", title, startLocal: "2027-03-05T08:00" }),
  );
  return { manager, tourId, pickupId };
}
