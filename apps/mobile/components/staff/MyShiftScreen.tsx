import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/hooks/useProfile";
import { useVenue } from "@/hooks/useVenue";
import { EndShiftSheet } from "../cashUp/EndShiftSheet";
import { PersonHeading } from "../profile/PersonHeading";
import { ListRow, RowGroup } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { SheetSequence } from "../ui/Sheet";
import { AccountRows } from "./AccountRows";
import { StaffHeader } from "./StaffHeader";

export function MyShiftScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: profile } = useProfile();
  const { data: venue } = useVenue();
  const [ending, setEnding] = useState(false);

  return (
    <Screen title={t("staff.tabs.more")} header={<StaffHeader />}>
      <ScrollBody>
        {profile && (
          <PersonHeading
            name={profile.displayName}
            title={profile.displayName}
            detail={[profile.staffLogin, venue?.name].filter(Boolean).join(" · ")}
          />
        )}
        <RowGroup>
          <ListRow icon="sync" title={t("sync.title")} onPress={() => router.push("/staff/sync")} />
          <ListRow
            icon="swap-horizontal"
            title={t("shift.change")}
            onPress={() => router.push("/staff/shift")}
          />
          <ListRow icon="calculator" title={t("cashUp.end")} onPress={() => setEnding(true)} />
        </RowGroup>
        <AccountRows />
      </ScrollBody>
      {ending && (
        <SheetSequence>
          <EndShiftSheet onClose={() => setEnding(false)} />
        </SheetSequence>
      )}
    </Screen>
  );
}
