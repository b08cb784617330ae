import { detailsOf } from "@banquette/domain/setup/events/details";
import { changeOf } from "@banquette/domain/setup/menu/saveMenuItems";
import { uniqueLabel, type Scene } from "./scene";

type Sender = "owner" | "otherGuest" | "door" | "waiter" | "bar" | "manager";

interface Sample {
  /** Written out here, apart from the definitions that it checks. */
  by: [Sender, ...Sender[]];
  /** Valid fields, for a sender with this id. */
  fields(scene: Scene, senderId: string): object | Promise<object>;
}

const sentBy =
  (...by: Sample["by"]) =>
  (fields: Sample["fields"]): Sample => ({ by, fields });
const anyGuest = sentBy("owner", "otherGuest");
const owner = sentBy("owner");
const door = sentBy("door", "manager");
const waiter = sentBy("waiter", "manager");
const bar = sentBy("bar", "manager");
const anyStaff = sentBy("door", "waiter", "bar", "manager");
const manager = sentBy("manager");

const only = async (made: Promise<{ bookingId: string }>, fields: object = {}) => ({
  bookingId: (await made).bookingId,
  ...fields,
});
const ordered = ({ after, lines }: Scene) => after("placeOrder", { lines });
const byCard = { method: "card", amountCents: 1_000 };
const deposited = ({ after }: Scene) => after("recordDeposit", byCard);
const reason = "A mistake";
const party = { partySize: 2, request: "" };
const area = { label: "Bar", kind: "bar", width: 4, height: 2, x: 9, y: 9 };
const edit = (before: object, change: object) => ({ before, after: { ...before, ...change } });
const newItem = ({ club }: Scene) => club.addItem({ name: uniqueLabel(), position: 9_999 });
const newMember = () => ({
  displayName: "Lou",
  roles: ["door"],
  login: uniqueLabel(),
  password: uniqueLabel(),
});
const colleague = async (scene: Scene) => ({
  userId: await scene.manager.does("createStaff", newMember()),
});
const ONE_PIXEL_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

/** Every command: who may send it, and an example that they can. */
export const SAMPLES: Record<string, Sample> = {
  bookTable: anyGuest(async ({ club, eventId, table }) => ({
    venueId: club.venue.id,
    eventId,
    tableId: (await table()).id,
    ...party,
  })),
  cancelBooking: owner(async ({ booked, laterEvent }) => only(booked(await laterEvent()))),
  changeParty: owner(async ({ booked, laterEvent }) =>
    only(booked(await laterEvent()), edit(party, { partySize: 3 })),
  ),
  callWaiter: owner(({ after }) => only(after("scanEntry"))),
  placeOrder: sentBy(
    "owner",
    "waiter",
    "manager",
  )(({ after, lines }) => only(after("scanEntry"), { lines })),
  deleteAccount: anyGuest(() => ({})),

  startShift: anyStaff(async ({ club, eventId }, id) => ({
    eventId,
    role: (await club.get("profiles", id)).roles[0] ?? "door",
    nickname: "Lou",
  })),
  endShift: anyStaff(async ({ club, eventId }, staffId) => {
    const shift = { id: uniqueLabel(), venueId: club.venue.id, eventId, staffId, nickname: "Lou" };
    await club.put("shifts", { ...shift, role: "door", createdAt: Date.now(), endedAt: null });
    return { eventId, staffId, floatCents: 0, cashCents: 0, cardCents: 0 };
  }),

  scanEntry: door(async ({ booked }) => (await booked()).pass),
  undoEntry: door(async ({ after }) => ({ entryId: (await after("scanEntry")).id })),
  recordReentry: door(({ after }) => only(after("scanEntry"))),
  bookForGuest: sentBy(
    "door",
    "waiter",
    "manager",
  )(async ({ eventId, table }) => ({
    eventId,
    tableId: (await table()).id,
    guestName: "Wally",
    guestPhone: "",
    ...party,
  })),

  setOrderStatus: bar(async (scene) => ({
    orderId: (await ordered(scene)).id,
    from: "new",
    to: "preparing",
  })),
  setItemAvailability: bar(async (scene) => ({
    menuItemId: (await newItem(scene)).id,
    available: false,
  })),

  acknowledgeCall: waiter(async (scene) => ({
    callId: await scene.owner.does("callWaiter", await only(scene.after("scanEntry"))),
  })),
  recordPayment: waiter((scene) =>
    ordered(scene).then(({ bookingId, id }) => ({ bookingId, orderIds: [id], ...byCard })),
  ),
  recordDeposit: waiter(({ booked }) => only(booked(), byCard)),
  chargeShortfall: waiter(({ booked }) =>
    only(booked({ minSpendCents: 500 }), { amountCents: 500 }),
  ),
  voidOrder: waiter((scene) =>
    ordered(scene).then(({ bookingId, id }) => ({
      bookingId,
      orderId: id,
      quantities: [1],
      reason,
    })),
  ),
  addStaffNote: waiter(({ booked }) => only(booked(), { text: "A regular" })),
  moveBooking: waiter(async ({ booked, table }) => only(booked(), { tableId: (await table()).id })),
  resizeParty: waiter(({ booked }) => only(booked(), { partySize: 3 })),
  releaseBooking: waiter(({ booked }) => only(booked(), { cause: "no_show" })),
  closeBooking: waiter(({ after }) => only(after("scanEntry"))),
  reopenBooking: waiter(({ after }) => only(after("closeBooking"))),

  compBill: manager((scene) => only(ordered(scene), { amountCents: 500, reason })),
  reverseComp: manager(async (scene) => {
    const fields = await only(ordered(scene), { amountCents: 500, reason });
    await scene.manager.does("compBill", fields);
    return fields;
  }),
  waiveShortfall: manager(({ booked }) => only(booked({ minSpendCents: 500 }), { reason })),
  reversePayment: manager((scene) =>
    deposited(scene).then(({ bookingId, id }) => ({ bookingId, paymentId: id, reason })),
  ),
  recordRefund: manager((scene) => only(deposited(scene), { ...byCard, reason })),
  keepDeposit: manager(async (scene) => {
    const fields = await only(deposited(scene), { reason });
    await scene.manager.does("releaseBooking", { ...fields, cause: "no_show" });
    return fields;
  }),
  settleConflict: manager(async ({ after }) => ({
    conflictId: (await after("recordPayment", { ...byCard, happened: true })).id,
  })),

  editVenue: manager(({ club }) => edit(club.venue, { city: "Lyon" })),
  setVenueLive: manager(() => ({ live: true })),
  uploadPicture: manager(() => ({ base64: ONE_PIXEL_PNG })),
  createEvent: manager(({ club }) => ({
    ...detailsOf(club.event, "UTC"),
    date: "2099-06-12",
    publish: false,
  })),
  editEvent: manager(({ club, eventId }) => ({
    eventId,
    ...edit(detailsOf(club.event, club.venue.timezone), { description: "Disco." }),
  })),
  copyEvent: manager(async ({ laterEvent }) => ({
    ...(await laterEvent()),
    weeks: 1,
    publish: false,
  })),
  publishEvent: manager(({ laterEvent }) => laterEvent("draft")),
  deleteDraft: manager(({ laterEvent }) => laterEvent("draft")),
  cancelEvent: manager(({ laterEvent }) => laterEvent()),
  editEventTables: manager(async ({ laterEvent, table }) => ({
    ...(await laterEvent()),
    edits: [
      {
        tableId: (await table()).id,
        ...edit({ held: false, minSpendCents: null }, { held: true }),
      },
    ],
  })),
  addTable: manager(() => ({
    label: uniqueLabel(),
    seats: 4,
    category: "vip",
    minSpendCents: 0,
    x: 9,
    y: 2,
  })),
  editTable: manager(({ table }) =>
    table().then((made) => ({ tableId: made.id, ...edit(made, { seats: 6 }) })),
  ),
  moveOnPlan: manager(({ table }) =>
    table().then((made) => ({ pieceId: made.id, ...edit(made, { x: 12 }) })),
  ),
  removeTable: manager(async ({ table }) => ({ tableId: (await table()).id })),
  addArea: manager(() => area),
  editArea: manager(async (scene) => ({
    areaId: await scene.manager.does("addArea", area),
    ...edit(area, { width: 5 }),
  })),
  removeArea: manager(async (scene) => ({ areaId: await scene.manager.does("addArea", area) })),
  saveMenuItems: manager(({ club }) => ({
    changes: [changeOf(undefined, { ...club.menu.lager, name: uniqueLabel() })],
  })),
  moveOnMenu: manager(async (scene) => ({
    menuItemId: (await newItem(scene)).id,
    scope: "item",
    direction: "up",
  })),
  removeMenuItems: manager(async (scene) => ({ menuItemIds: [(await newItem(scene)).id] })),
  createStaff: manager(newMember),
  editStaff: manager(async (scene) => ({
    ...(await colleague(scene)),
    ...edit({ displayName: "Lou", roles: ["door"] }, { roles: ["bar"] }),
  })),
  resetStaffPassword: manager(async (scene) => ({
    ...(await colleague(scene)),
    password: uniqueLabel(),
  })),
  setStaffActive: manager(async (scene) => ({ ...(await colleague(scene)), active: false })),
};
