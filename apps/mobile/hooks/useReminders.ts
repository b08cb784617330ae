import type { Pass } from "@banquette/domain/booking/pass";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useRouter } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { inTurn } from "@/lib/inTurn";
import { planReminders, type ReminderPlan } from "@/lib/reminders/plan";
import { reconcileReminders } from "@/lib/reminders/reconcile";
import { useApp } from "./useApp";
import { useLanguage } from "./useFormat";
import { useNow } from "./useNow";

/** Keeps this device's reminders in step with the guest's bookings, once those are known. */
export function useReminders(passes: Pass[] | undefined) {
  const { t } = useTranslation();
  const router = useRouter();
  const { services, settings, session } = useApp();
  const { reminders, connectivity, clock } = services;
  const now = useNow();
  const language = useLanguage();
  const [reconcile] = useState(() =>
    inTurn((wanted: ReminderPlan) =>
      // A booking stands without its reminder, and the next return to the app tries again.
      reconcileReminders(wanted, { reminders, clock, settings }).catch(() => {}),
    ),
  );

  // A booking changes with every scan and order, and its reminder does not.
  const latest = passes && planReminders(passes, now, { t, language });
  const [plan, setPlan] = useState(latest);
  if (!isEqual(plan, latest)) setPlan(latest);

  useEffect(() => {
    if (!plan) return;
    void reconcile(plan);
    // The guest may be back from allowing notifications in the settings.
    return connectivity.onForegroundChange((foreground) => foreground && void reconcile(plan));
  }, [plan, reconcile, connectivity]);
  useEffect(() => session.beforeSignOut(() => reconcile({})), [session, reconcile]);
  useEffect(() => reminders.onOpen((id) => router.navigate(`/booking/${id}`)), [reminders, router]);
}
