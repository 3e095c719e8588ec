import { tourEditBetween } from "@lobbycall/domain/edits/editBetween";
import { tourFieldsInput } from "@lobbycall/domain/inputs/tour";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import type { Tour } from "@lobbycall/domain/schemas/tour";

import type { TourActions } from "./actions";
import type { Core } from "./core";
import type { SessionKeeper } from "./session";

export function createTourActions(
  { device, getState, update, listeners }: Core,
  { open, preferences }: SessionKeeper,
): TourActions {
  const refresh = async () => open.sync?.refresh();

  function chooseTour(tourId: string): void {
    update({ chosenTourId: tourId });
    preferences.set("lastOpenedTourId", tourId);
    open.sync?.wake();
  }

  /** Shows what the server has just done, even if the connection drops before the list is fetched again. */
  async function relist(change: (tours: Tour[]) => Tour[]): Promise<void> {
    await Promise.all([open.replica?.copies.setList(change(getState().listed ?? [])), refresh()]);
  }

  /** Whoever leaves or deletes a tour needs no notice of it, though the sync may hear of it before they do. */
  const givingUp = new Set<string>();

  async function giveUp(tourId: string, request: () => Promise<unknown>): Promise<void> {
    givingUp.add(tourId);
    try {
      await request();
      await relist((tours) => tours.filter(({ id }) => id !== tourId));
    } finally {
      givingUp.delete(tourId);
    }
  }

  listeners.list.add((gone) => {
    const {
      tours,
      rollbacks,
      preferences: { lostTours },
    } = getState();
    const stillLost = lostTours.filter((lost) => ![...tours, ...gone].some(({ id }) => id === lost.id));
    const taken = gone
      .filter(({ id }) => !givingUp.has(id) && !rollbacks[id])
      .map(({ id, name }) => ({ id, name }));
    preferences.set("lostTours", [...stillLost, ...taken]);
  });

  return {
    async createTour(fields) {
      const { backend } = getState();
      const created = await backend.tours.create(fields);
      // A repeat answers with the first try's tour, and the name may have been corrected since.
      const edit = {
        editId: device.newId(),
        ...tourEditBetween(created, parseOrRefuse(tourFieldsInput, fields)),
      };
      const tour =
        Object.keys(edit.set).length > 0 ? (await backend.tours.edit(created.id, edit)).tour : created;
      chooseTour(tour.id);
      await relist((tours) => [...tours.filter(({ id }) => id !== tour.id), tour]);
      return tour.id;
    },
    async joinTour(inviteCode) {
      const joined = await getState().backend.invites.accept(inviteCode);
      chooseTour(joined.tourId);
      await refresh();
      return joined;
    },
    async setTourStatus(tourId, status) {
      // An archived tour would refuse the edits that are still on their way.
      if (getState().queue.length > 0) await refresh();
      await getState().backend.tours.setStatus(tourId, status);
      if (status === "archived" && getState().chosenTourId === tourId) update({ chosenTourId: null });
      await refresh();
    },
    dismissRollback: async (tourId) => open.replica?.rollbacks.forget(tourId),
    deleteTour: (tourId) => giveUp(tourId, () => getState().backend.tours.delete(tourId)),
    async leaveTour(tourId) {
      const { backend, me } = getState();
      if (me) await giveUp(tourId, () => backend.members.remove(tourId, me.user.id));
    },
    chooseTour,
    refresh,
  };
}
