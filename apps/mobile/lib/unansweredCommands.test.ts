import { HOUR, MINUTE } from "@banquette/domain/time";
import { createUnansweredCommands } from "./unansweredCommands";

function afterLostReply() {
  const phone = { now: 0, onlineFor: 0 };
  const unanswered = createUnansweredCommands({
    clock: { now: () => phone.now },
    connection: { onlineFor: () => phone.onlineFor },
  });
  unanswered.add({ id: "first", type: "recordDeposit", fields: { amountCents: 200 } });
  return {
    phone,
    unanswered,
    idFor: (amountCents) => unanswered.like("recordDeposit", { amountCents })?.id,
  };
}

test("the same command keeps its id until the phone has been online long enough to show it", () => {
  const { phone, idFor } = afterLostReply();
  phone.now = HOUR;
  expect([idFor(200), idFor(300)]).toEqual(["first", undefined]);
  phone.onlineFor = MINUTE;
  expect(idFor(200)).toBeUndefined();
});

test("after a later success, the same command is a new one", () => {
  const { unanswered, idFor } = afterLostReply();
  unanswered.forget("recordDeposit");
  expect(idFor(200)).toBeUndefined();
});
