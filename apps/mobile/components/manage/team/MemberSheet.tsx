import type { Profile } from "@banquette/domain/model/profile";
import { setStaffActive } from "@banquette/domain/setup/team/setStaffActive";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { ListRow, RowGroup } from "../../ui/ListRow";
import { Sheet } from "../../ui/Sheet";
import { EditMemberSheet } from "./EditMemberSheet";
import { MemberRow } from "./MemberRow";
import { ResetPasswordSheet } from "./ResetPasswordSheet";

export function MemberSheet({ member, onClose }: { member: Profile; onClose: () => void }) {
  const { t } = useTranslation();
  const request = useCommand(setStaffActive);
  const [task, setTask] = useState<"edit" | "reset" | "deactivate" | "reactivate" | null>(null);
  const { id: userId, displayName: name, staffLogin, active } = member;
  const switchTo = active ? "deactivate" : "reactivate";

  if (task === "edit") return <EditMemberSheet member={member} onClose={onClose} />;
  if (task === "reset" && staffLogin) {
    return <ResetPasswordSheet member={member} login={staffLogin} onClose={onClose} />;
  }
  if (task === "deactivate" || task === "reactivate") {
    return (
      <ConfirmSheet
        title={t(`team.${task}.title`, { name })}
        text={t(`team.${task}.text`)}
        confirmLabel={t(`team.${task}.action`)}
        variant={task === "deactivate" ? "destructive" : "primary"}
        request={request}
        onConfirm={async () =>
          (await request.send({ userId, active: task === "reactivate" }))?.ok && onClose()
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t("team.account")} onClose={onClose}>
      <MemberRow member={member} />
      <RowGroup>
        <ListRow icon="create" title={t("team.edit")} onPress={() => setTask("edit")} />
        {staffLogin !== null && (
          <ListRow
            icon="lock-closed"
            title={t("team.reset.action")}
            onPress={() => setTask("reset")}
          />
        )}
        <ListRow
          icon={active ? "person-remove" : "person-add"}
          tone={active ? "bad" : "good"}
          title={t(`team.${switchTo}.action`)}
          onPress={() => setTask(switchTo)}
        />
      </RowGroup>
    </Sheet>
  );
}
