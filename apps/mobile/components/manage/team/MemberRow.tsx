import type { Profile } from "@banquette/domain/model/profile";
import { mainRole, rolesOf } from "@banquette/domain/setup/team/member";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "@/hooks/useApp";
import { space } from "@/lib/design/tokens";
import { ROLE_ICONS } from "../../staff/roleIcons";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";

export function MemberRow({ member, onPress }: { member: Profile; onPress?: () => void }) {
  const { t } = useTranslation();
  const isOwn = useAccount()?.identity.userId === member.id;
  const roles = rolesOf(member);
  const roleNames = roles.map((role) => t(`staff.role.${role}`)).join(", ");
  const standing = [isOwn && t("team.you"), !member.active && t("team.inactive"), roleNames];
  return (
    <Card style={styles.card}>
      <ListRow
        icon={member.active ? ROLE_ICONS[mainRole(roles)] : "person-remove"}
        tone={member.active ? "accent" : "neutral"}
        title={member.displayName}
        detail={`${standing.filter(Boolean).join(" · ")}\n${member.staffLogin ?? t("team.noLogin")}`}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // As high as its neighbours in a grid.
  card: { flexGrow: 1, justifyContent: "center", padding: 0, paddingVertical: space.sm },
});
