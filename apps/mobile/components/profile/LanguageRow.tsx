import { languageSchema, type Language } from "@banquette/domain/language";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApp, useSetting } from "@/hooks/useApp";
import { Column } from "../ui/Layout";
import { ChoiceRow, ListRow, RowGroup } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";

/** Never translated, so that anyone can find their own. */
const OWN_NAMES: Record<Language, string> = { en: "English", fr: "Français" };

export function LanguageRow() {
  const { t } = useTranslation();
  const { settings, toast, i18n } = useApp();
  const chosen = useSetting("language");
  const [choosing, setChoosing] = useState(false);
  const nameOf = (language: Language | null) =>
    language ? OWN_NAMES[language] : t("language.device");

  async function choose(language: Language | null) {
    setChoosing(false);
    const saved = await settings.update({ language });
    // This render's `t` still speaks the previous language.
    if (!saved) toast.show("bad", i18n.t("language.notSaved"));
  }

  return (
    <>
      <ListRow
        icon="globe"
        title={t("language.title")}
        detail={nameOf(chosen)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t("language.title")} onClose={() => setChoosing(false)}>
          <RowGroup>
            <Column role="radiogroup" aria-label={t("language.title")}>
              {[null, ...languageSchema.options].map((language) => (
                <ChoiceRow
                  key={language ?? "device"}
                  role="radio"
                  title={nameOf(language)}
                  checked={language === chosen}
                  onPress={() => choose(language)}
                />
              ))}
            </Column>
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
