import type { MenuItem, MenuTab } from "@banquette/domain/model/menuItem";
import { writeMenuFile } from "@banquette/domain/setup/menu/writeMenuFile";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useLanguage, useMoney } from "@/hooks/useFormat";
import { useShareFile } from "@/hooks/useShareFile";
import { Button } from "../../ui/Button";
import { ButtonRow } from "../../ui/ButtonRow";

const LOOK = { variant: "secondary", compact: true } as const;

interface Props {
  menu: MenuItem[];
  tab: MenuTab;
  onReorder: () => void;
}

export function MenuTools({ menu, tab, onReorder }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const { toast } = useApp();
  const language = useLanguage();
  const { decimalMark } = useMoney();
  const sharing = useShareFile(() => ({
    name: "menu.csv",
    mimeType: "text/csv",
    content: writeMenuFile(menu, language, decimalMark),
  }));

  async function exportMenu() {
    const result = await sharing.send();
    if (result && !result.ok) toast.show("bad", t(`refusal.${result.reason}`));
  }

  return (
    <ButtonRow>
      <Button
        {...LOOK}
        label={t("menuEditor.import")}
        onPress={() => router.push(`/manage/menu/import?tab=${tab}`)}
      />
      <Button
        {...LOOK}
        label={t("menuEditor.export")}
        disabled={menu.length === 0}
        onPress={exportMenu}
      />
      <Button
        {...LOOK}
        label={t("menuEditor.reorder")}
        disabled={menu.length < 2}
        onPress={onReorder}
      />
    </ButtonRow>
  );
}
