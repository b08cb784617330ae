import { bookTable } from "@banquette/domain/booking/bookTable";
import { scanEntry } from "@banquette/domain/door/scanEntry";
import type { VenueEvent } from "@banquette/domain/model/event";
import type { MenuItem, MenuTab } from "@banquette/domain/model/menuItem";
import type { Profile } from "@banquette/domain/model/profile";
import { callWaiter } from "@banquette/domain/service/callWaiter";
import { linesTotal } from "@banquette/domain/service/ledger";
import { placeOrder } from "@banquette/domain/service/placeOrder";
import { recordPayment } from "@banquette/domain/service/recordPayment";
import { setOrderStatus } from "@banquette/domain/service/setOrderStatus";
import { DAY, MINUTE, SECOND } from "@banquette/domain/time";
import type { Dependencies } from "@banquette/functions/dependencies";
import { sortBy } from "es-toolkit";
import { send } from "../send";
import { stableId } from "../stableId";
import type { CrewRole } from "../venues/demoVenue";
import type { SeatedParty } from "./seating";

const BANKNOTE_CENTS = 5_000;
const BETWEEN_COMMANDS = 5 * SECOND;

interface Stage {
  event: VenueEvent;
  menu: MenuItem[];
  /** Without a crew, tables are booked and nothing more happens. */
  crew: Record<CrewRole, Profile> | null;
}

/** Two things from the tab: one of each to share from the VIP menu, a glass a head from the bar. */
function chooseRound(menu: MenuItem[], tab: MenuTab, people: number, seed: string) {
  const onOffer = menu.filter((item) => item.tab === tab);
  return sortBy(onOffer, [({ id }) => stableId(seed, id)])
    .slice(0, 2)
    .map(({ id, priceCents }) => ({
      menuItemId: id,
      priceCents,
      qty: tab === "vip" ? 1 : Math.ceil(people / 2),
    }));
}

/** Books the party's table, then sends the commands for each step of its night. */
export async function playParty(
  dependencies: Dependencies,
  { event, menu, crew }: Stage,
  { guest, table, size, request, steps = [] }: SeatedParty,
) {
  const { id: eventId, venueId } = event;
  let clock = Math.min(event.startsAt, dependencies.now()) - 2 * DAY;
  let commandsSent = 0;
  let dueCents = 0;
  const from = (by: Profile) => ({
    id: stableId(eventId, table.id, commandsSent++),
    by,
    at: (clock += BETWEEN_COMMANDS),
  });

  const booking = { venueId, eventId, tableId: table.id, partySize: size, request };
  const booked = await send(dependencies, bookTable, from(guest), booking);
  const [bookingId, code] = [String(booked.bookingId), String(booked.entryCode)];
  if (!crew) return;

  for (const step of steps) {
    clock = Math.round(event.startsAt + step.minute * MINUTE);
    switch (step.does) {
      case "arrive":
        for (let entered = 0; entered < (step.people ?? size); entered++) {
          await send(dependencies, scanEntry, from(crew.door), { eventId, bookingId, code });
        }
        break;
      case "order": {
        const { tab, status, note } = step;
        const lines = chooseRound(menu, tab, size, stableId(table.id, commandsSent));
        if (lines.length === 0) break;
        const order = from(crew.waiter);
        await send(dependencies, placeOrder, order, {
          bookingId,
          lines,
          note,
          served: status === "served",
        });
        dueCents += linesTotal(lines);
        if (status === "preparing" || status === "ready") {
          const move = { orderId: order.id, from: "new", to: "preparing" } as const;
          await send(dependencies, setOrderStatus, from(crew.bar), move);
        }
        if (status === "ready") {
          const move = { orderId: order.id, from: "preparing", to: "ready" } as const;
          await send(dependencies, setOrderStatus, from(crew.bar), move);
        }
        break;
      }
      case "call":
        await send(dependencies, callWaiter, from(guest), { bookingId });
        break;
      case "pay":
        if (dueCents === 0) break;
        await send(dependencies, recordPayment, from(crew.waiter), {
          bookingId,
          method: step.method,
          amountCents: dueCents,
          receivedCents: Math.ceil(dueCents / BANKNOTE_CENTS) * BANKNOTE_CENTS,
        });
        dueCents = 0;
    }
  }
}
