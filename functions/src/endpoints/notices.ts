import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import { onSchedule } from "firebase-functions/scheduler";
import { confirmBooking } from "../notices/confirmBooking";
import { followEvent } from "../notices/followEvent";
import { mailNotice } from "../notices/mailNotice";
import { mailOverdue, MAILS_AT_ONCE } from "../notices/mailOverdue";
import { dependencies, smtpUrl } from "../runtime";
import { whenCreated, whenUpdated } from "../triggers";

/** On creation only: every scan, order and payment updates a booking. */
export const bookingCreated = whenCreated("bookings", confirmBooking);

export const eventUpdated = whenUpdated("events", followEvent);

export const noticeCreated = whenCreated("notices", mailNotice, {
  secrets: [smtpUrl],
  maxInstances: 1,
  concurrency: MAILS_AT_ONCE,
});

export const retryMail = onSchedule(
  {
    schedule: "every 5 minutes",
    region: FUNCTIONS_REGION,
    secrets: [smtpUrl],
    timeoutSeconds: 280,
  },
  () => mailOverdue(dependencies),
);
