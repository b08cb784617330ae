import { detailsOf } from "@banquette/domain/setup/events/details";
import { DAY } from "@banquette/domain/time";
import { expireUnshown } from "@banquette/functions/media/expireUnshown";
import { expect, test } from "vitest";
import { newClub } from "../support/server";

const NOW = Date.now();
const IN_A_WEEK = NOW + 7 * DAY;

async function studio() {
  const club = await newClub({ event: { status: "draft", startsAt: NOW + DAY } });
  club.setTime(NOW);
  const manager = await club.staff("manager");
  const details = async (id) => detailsOf(await club.get("events", id), club.venue.timezone);

  return {
    club,
    manager,
    upload: async () => (await manager.send("uploadPicture", { base64: "/9j/AAAA" })).url,
    sweep: () => expireUnshown(club.dependencies),
    expiries: (...urls) =>
      Promise.all(urls.map(async (url) => (await club.get("media", url.split("/")[2])).expiresAt)),
    async createWith(coverUrl) {
      const event = { ...(await details(club.event.id)), date: "2099-06-12", coverUrl };
      return manager.does("createEvent", { ...event, publish: false });
    },
    async setCover(coverUrl, eventId = club.event.id) {
      const before = await details(eventId);
      await manager.does("editEvent", { eventId, before, after: { ...before, coverUrl } });
    },
    async setLogo(logoUrl) {
      const before = await club.get("venues", club.venue.id);
      await manager.does("editVenue", { before, after: { ...before, logoUrl } });
    },
  };
}

test("an upload expires unless a venue or an event is saved with it", async () => {
  const { upload, createWith, setCover, setLogo, expiries } = await studio();
  const urls = await Promise.all([upload(), upload(), upload(), upload()]);
  await Promise.all([createWith(urls[0]), setCover(urls[1]), setLogo(urls[2])]);
  expect(await expiries(...urls)).toEqual([null, null, null, IN_A_WEEK]);
});

test("one that has expired is not saved as a cover", async () => {
  const { createWith } = await studio();
  await expect(createWith("/media/gone")).rejects.toThrow("picture_expired");
});

test("a replaced logo expires a week after the first sweep to find it so", async () => {
  const { club, upload, setLogo, sweep, expiries } = await studio();
  const [old, current] = [await upload(), await upload()];
  await setLogo(old);
  await setLogo(current);
  await sweep();
  club.setTime(NOW + DAY);
  await sweep();
  expect(await expiries(old, current)).toEqual([IN_A_WEEK, null]);
});

test("a cover stays until the last copy of its event lets go of it", async () => {
  const { manager, upload, createWith, setCover, sweep, expiries } = await studio();
  const cover = await upload();
  const eventId = await createWith(cover);
  const { eventIds } = await manager.send("copyEvent", { eventId, weeks: 1, publish: false });
  await setCover("", eventId);
  await sweep();
  expect(await expiries(cover)).toEqual([null]);

  await manager.does("deleteDraft", { eventId: eventIds[0] });
  await sweep();
  expect(await expiries(cover)).toEqual([IN_A_WEEK]);
});

test("one that was to expire is kept once it is shown, even by a pasted link", async () => {
  const { upload, setCover, sweep, expiries } = await studio();
  const cover = await upload();
  await setCover(`https://functions.example${cover}`);
  await sweep();
  expect(await expiries(cover)).toEqual([null]);
});
