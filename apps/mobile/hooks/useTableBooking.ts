import { bookTable, hasContactDetails, minSpendFor } from "@banquette/domain/booking/bookTable";
import { partySchema } from "@banquette/domain/booking/party";
import type { VenueEvent } from "@banquette/domain/model/event";
import type { Table } from "@banquette/domain/model/floor";
import { useIsFocused, useRouter } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { haptics } from "@/lib/device/haptics";
import { useAccount } from "./useApp";
import { useCommand } from "./useCommand";
import { useLeaving } from "./useLeaving";
import { useProfile } from "./useProfile";
import { useZodForm } from "./useZodForm";

/** A booking in the making. The party and request outlive a sign-in, and a change of table. */
export function useTableBooking(event: VenueEvent, tables: Table[] | undefined) {
  const router = useRouter();
  const account = useAccount();
  const { data: profile } = useProfile();
  const request = useCommand(bookTable);
  const form = useZodForm(partySchema, { partySize: 2, request: "" });
  const [tableId, setTableId] = useState<string | null>(null);
  const table = tables?.find(({ id }) => id === tableId);
  const mayBook = account !== null && (!profile || hasContactDetails(profile));
  const { leaving, leave } = useLeaving();
  const leftToSignIn = useRef(false);

  const book = form.handleSubmit(async (party) => {
    if (!table) return;
    const result = await request.send({
      ...party,
      partySize: Math.min(party.partySize, table.seats),
      venueId: event.venueId,
      eventId: event.id,
      tableId: table.id,
      minSpendCents: minSpendFor(event, table),
    });
    if (result?.ok) {
      haptics.good();
      leave(() => router.replace(`/booking/${result.bookingId}/confirmed`));
    } else if (result?.reason === "table_taken") {
      setTableId(null);
    }
  });

  async function confirm() {
    if (mayBook) return book();
    if (!(await form.trigger())) return;
    leftToSignIn.current = true;
    router.push("/sign-in");
  }

  const resume = useEffectEvent(() => {
    if (leftToSignIn.current && mayBook) void book();
    leftToSignIn.current = false;
  });
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) resume();
  }, [focused]);

  const { clearError } = request;
  function choose(id: string | null) {
    clearError();
    setTableId(id);
  }

  const hasUnsentText = !!form.formState.dirtyFields.request && !leaving;
  return { table, choose, form, confirm, request, hasUnsentText };
}
