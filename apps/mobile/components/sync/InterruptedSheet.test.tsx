import { randomUUID } from "node:crypto";
import { aStaffMember, DOORS_OPEN } from "@banquette/domain/test/builders";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { Shelf } from "@/lib/storage/shelf";
import { launch, tap } from "@/test/launch";

async function restartAfter(fields) {
  const user = aStaffMember("manager");
  const command = { ...fields, id: randomUUID(), madeAt: DOORS_OPEN };
  const entry = {
    sequence: 1,
    eventId: "event",
    command,
    tableLabel: "T1",
    answeredBy: null,
    reply: null,
    failures: 0,
  };
  await new Shelf(AsyncStorage).write(`outbox/${user.id}/${command.id}`, entry);
  const { backend } = await launch("/staff/more", { user });
  await screen.findByText("The app closed during this");
  const sent = () =>
    backend.call.mock.calls.map(([, payload]) => payload).filter(({ type }) => type !== "ping");
  return { id: command.id, sent };
}

test("a payment that the app closed on is shown first, and sent once", async () => {
  const { id, sent } = await restartAfter({
    type: "recordPayment",
    bookingId: "booking",
    method: "cash",
    amountCents: 5_000,
  });
  expect(screen.getByText("€50.00 in cash")).toBeTruthy();
  await tap("Got it");
  expect(screen.queryByText("The app closed during this")).toBeNull();
  expect(sent()).toMatchObject([{ id }]);
});

test("a scan whose verdict was never seen can be taken back", async () => {
  const { id, sent } = await restartAfter({
    type: "scanEntry",
    eventId: "event",
    code: "ABCDEFGHJKMNPQRSTVWXYZ",
  });
  expect(screen.queryByLabelText("Close")).toBeNull();
  await tap("No, I’ll scan again");
  expect(sent()).toMatchObject([{ id }, { type: "undoEntry", entryId: id }]);
});
