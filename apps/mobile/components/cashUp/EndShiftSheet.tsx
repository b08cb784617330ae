import { mayActAs } from "@banquette/domain/model/profile";
import { uncounted } from "@banquette/domain/shift/drawer";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { allOf, useLive } from "@/hooks/useLive";
import { useOutbox } from "@/hooks/useOutbox";
import { useProfile } from "@/hooks/useProfile";
import { useStaff, useWorkingNight } from "@/hooks/useStaff";
import { drawerCashUps, drawerPayments } from "@/lib/firebase/queries/night";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { NotLoaded } from "../ui/NotLoaded";
import { CashUpSheet } from "./CashUpSheet";

export function EndShiftSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { shifts } = useStaff();
  const { shift } = useWorkingNight();
  const { data: profile } = useProfile();
  const { unsent, damaged } = useOutbox();
  const takesPayments = !!profile && mayActAs(profile, "waiter");
  const drawer = allOf({
    payments: useLive(takesPayments ? drawerPayments(shift, shift.staffId) : null),
    cashUps: useLive(takesPayments ? drawerCashUps(shift, shift.staffId) : null),
  });
  const count = unsent.length + damaged.length;

  function showUnsent() {
    onClose();
    router.push("/staff/sync");
  }

  // A payment still on the phone would be missing from the count.
  if (count > 0) {
    return (
      <ConfirmSheet
        variant="primary"
        title={t("staff.unsentTitle", { count })}
        text={t("cashUp.sendFirst")}
        confirmLabel={t("cashUp.showUnsent")}
        onConfirm={showUnsent}
        onClose={onClose}
      />
    );
  }
  return (
    <CashUpSheet
      notLoaded={takesPayments && !drawer.data && <NotLoaded load={drawer} shape={[96, 96, 96]} />}
      title={t("cashUp.title")}
      eventId={shift.eventId}
      staffId={shift.staffId}
      taken={uncounted(shift.staffId, drawer.data ?? { payments: [], cashUps: [] })}
      onClose={(ended) => (ended ? void shifts.switchTo(null) : onClose())}
    />
  );
}
