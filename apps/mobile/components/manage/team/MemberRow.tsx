import type { Profile } from "@banquette/domain/model/profile";
import { mainRole, rolesOf } from "@banquette/domain/setup/team/member";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/hooks/useApp";
import { ROLE_ICONS } from "../../staff/roleIcons";
import { ListRow, RowGroup } from "../../ui/ListRow";
import { Tag } from "../../ui/Tag";

export function MemberRow({ member, onPress }: { member: Profile; onPress?: () => void }) {
  const { t } = useTranslation();
  const isOwn = useAccount()?.identity.userId === member.id;
  const roles = rolesOf(member);
  const roleNames = roles.map((role) => t(`staff.role.${role}`)).join(", ");
  return (
    <RowGroup>
      <ListRow
        icon={ROLE_ICONS[mainRole(roles)]}
        tone={member.active ? "accent" : "neutral"}
        title={member.displayName}
        detail={`${roleNames}\n${member.staffLogin ?? t("team.noLogin")}`}
        trailing={
          member.active ? (
            isOwn && <Tag tone="accent" label={t("team.you")} />
          ) : (
            <Tag label={t("team.inactive")} />
          )
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}
