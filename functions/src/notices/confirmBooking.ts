import { isBookable } from "@banquette/domain/events/schedule";
import type { Booking } from "@banquette/domain/model/booking";
import { noticeFor } from "@banquette/domain/notices/noticeFor";
import type { Dependencies } from "../dependencies";
import { commitFollowUp } from "../runner/followUp";
import { notYetTold } from "./notYetTold";

export async function confirmBooking({ db, now }: Dependencies, booking: Booking) {
  if (!booking.guestId) return;
  await commitFollowUp(db, async (reader) => {
    const event = await reader.get("events", booking.eventId);
    if (!event || !isBookable(event, now())) return [];
    return notYetTold(reader, noticeFor("booking_confirmed", booking, event, booking.createdAt));
  });
}
