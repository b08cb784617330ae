import { menuTabSchema, type MenuTab } from "@banquette/domain/model/menuItem";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "../ChipChoice";

interface Props {
  label?: string;
  value: MenuTab;
  onChange: (tab: MenuTab) => void;
}

export function TabChoice({ label, ...choice }: Props) {
  const { t } = useTranslation();
  return (
    <ChipChoice
      label={label ?? t("menuEditor.tabLabel")}
      options={menuTabSchema.options}
      labelOf={(tab) => t(`menu.tab.${tab}`)}
      {...choice}
    />
  );
}
