import type { Profile } from "@banquette/domain/model/profile";
import { mainRole, rolesOf } from "@banquette/domain/setup/team/member";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/hooks/useApp";
import { ROLE_ICONS } from "../../staff/roleIcons";
import { ListRow, RowGroup } from "../../ui/ListRow";

export function MemberRow({ member, onPress }: { member: Profile; onPress?: () => void }) {
  const { t } = useTranslation();
  const isOwn = useAccount()?.identity.userId === member.id;
  const roles = rolesOf(member);
  const roleNames = roles.map((role) => t(`staff.role.${role}`)).join(", ");
  const standing = [isOwn && t("team.you"), !member.active && t("team.inactive"), roleNames];
  return (
    <RowGroup>
      <ListRow
        icon={member.active ? ROLE_ICONS[mainRole(roles)] : "person-remove"}
        tone={member.active ? "accent" : "neutral"}
        title={member.displayName}
        detail={`${standing.filter(Boolean).join(" · ")}\n${member.staffLogin ?? t("team.noLogin")}`}
        onPress={onPress}
      />
    </RowGroup>
  );
}
