import { staffRoleSchema, type StaffRole } from "@banquette/domain/model/profile";
import { useTranslation } from "react-i18next";
import { ROLE_ICONS } from "../../staff/roleIcons";
import { Callout } from "../../ui/Callout";
import { ChoiceRow, RowGroup } from "../../ui/ListRow";
import { Section } from "../../ui/Section";

/** What a form's `Controller` hands to its field. */
interface Props {
  field: { value: StaffRole[]; onChange: (roles: StaffRole[]) => void };
  fieldState: { error?: { message?: string } };
}

export function RolesField({ field: { value, onChange }, fieldState: { error } }: Props) {
  const { t } = useTranslation();
  const toggle = (tapped: StaffRole) =>
    onChange(staffRoleSchema.options.filter((role) => value.includes(role) !== (role === tapped)));

  return (
    <Section label={t("team.roles")}>
      <Callout text={error?.message} />
      <RowGroup>
        {staffRoleSchema.options.map((role) => (
          <ChoiceRow
            key={role}
            role="checkbox"
            icon={ROLE_ICONS[role]}
            title={t(`staff.role.${role}`)}
            detail={t(`team.role.${role}`)}
            checked={value.includes(role)}
            onPress={() => toggle(role)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
