import { PING } from "@banquette/domain/backend";
import type { Reply } from "@banquette/domain/model/receipt";
import { SECOND } from "@banquette/domain/time";
import { createStore } from "zustand/vanilla";
import type { Callable, CallFailure } from "./backend";
import type { Services, Unsubscribe } from "./services";
import { orAfter } from "./waiting";

const CALL_TIMEOUT = 15 * SECOND;
/** Longer than a cold start, so that a sleeping server is not taken for a silent one. */
const PROBE_TIMEOUT = 5 * SECOND;
const PROBE_EVERY = { online: 10 * SECOND, offline: SECOND };
/** Signal flaps, and reopening the listeners bills their queries again. */
const RECONNECT_DEBOUNCE = 100;

export const UNREACHABLE: CallFailure = { ok: false, reason: "unreachable" };

/** Knows whether the server can be reached: from the network, from every call, and by asking. */
export function createConnection({
  backend,
  connectivity,
  clock,
}: Pick<Services, "backend" | "connectivity" | "clock">) {
  const store = createStore(() => ({ online: true }));
  let linked = true;
  let foreground = true;
  let heardAt = 0;
  let changedAt = clock.now();
  let callsMade = 0;
  let latestVerdict = 0;
  let cancelProbe: Unsubscribe | undefined;
  let cancelReconnect: Unsubscribe | undefined;

  function reconnect() {
    cancelReconnect?.();
    cancelReconnect = clock.after(RECONNECT_DEBOUNCE, () => void backend.reconnect());
  }

  function probeIn(delay: number) {
    cancelProbe?.();
    if (!foreground) return;
    cancelProbe = clock.after(delay, () => void call("command", PING, PROBE_TIMEOUT));
  }

  function setOnline(online: boolean) {
    if (online === store.getState().online) return;
    if (online) reconnect();
    changedAt = clock.now();
    store.setState({ online });
  }

  async function call(
    name: Callable,
    payload: object,
    timeout = CALL_TIMEOUT,
  ): Promise<Reply | CallFailure> {
    const turn = ++callsMade;
    const sentUnlinked = !linked;
    const request = new AbortController();
    const reply = await orAfter(
      clock,
      timeout,
      backend.call(name, payload, request.signal),
      UNREACHABLE,
    );
    if (reply === UNREACHABLE) request.abort();
    const heard = reply.ok || reply.reason !== "unreachable";
    if (heard) heardAt = clock.now();
    // A phone can miss its network's return, so an answer outweighs what it last reported.
    if (heard && sentUnlinked) linked = true;
    // A call that hung since before the last answer says nothing of the present.
    if (heard || turn > latestVerdict) {
      latestVerdict = Math.max(latestVerdict, turn);
      setOnline(heard && linked);
      probeIn(heard ? PROBE_EVERY.online : PROBE_EVERY.offline);
    }
    return reply;
  }

  connectivity.onLinkChange((isLinked) => {
    if (isLinked === linked) return;
    linked = isLinked;
    latestVerdict = callsMade;
    setOnline(linked);
    probeIn(linked ? 0 : PROBE_EVERY.offline);
  });
  connectivity.onForegroundChange((isForeground) => {
    if (isForeground === foreground) return;
    foreground = isForeground;
    if (foreground) reconnect();
    probeIn(0);
  });
  probeIn(0);

  return {
    store,
    call,
    isOnline: () => store.getState().online,
    onlineFor: () => (store.getState().online ? clock.now() - changedAt : 0),
    heardAt: () => heardAt,
  };
}

export type Connection = ReturnType<typeof createConnection>;
