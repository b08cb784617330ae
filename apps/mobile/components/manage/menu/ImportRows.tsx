import type { ItemFields } from "@banquette/domain/setup/menu/fields";
import type { ImportProblem } from "@banquette/domain/setup/menu/importProblem";
import type { ImportLine } from "@banquette/domain/setup/menu/previewImport";
import { difference } from "es-toolkit/array/difference";
import { useTranslation } from "react-i18next";
import { useMoney } from "@/hooks/useFormat";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/Layout";
import { ListRow, RowGroup } from "../../ui/ListRow";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { TitleRow } from "../TitleRow";

export const OUTCOME_TONES = { added: "good", updated: "info", unchanged: "neutral" } as const;

const LONGEST_QUOTE = 80;

export function ProblemRow({ problem, row, value = "", firstRow }: ImportProblem) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="alert-circle"
        tone="bad"
        title={row ? t("menuImport.row", { row }) : t("menuImport.wholeFile")}
        detail={t(`menuImport.problem.${problem}`, {
          value: value.slice(0, LONGEST_QUOTE),
          firstRow,
        })}
      />
    </RowGroup>
  );
}

export function ImportLineRow({ outcome, item, after }: ImportLine) {
  const { t } = useTranslation();
  const money = useMoney();
  const wordsOf = ({ name, section, priceCents, available }: ItemFields) => [
    name,
    section,
    money.exact(priceCents),
    t(available ? "menuEditor.available" : "menuEditor.soldOut"),
  ];
  const facts = [money.exact(after.priceCents), after.section, t(`menu.tab.${after.tab}`)];
  if (!after.available) facts.push(t("menuEditor.soldOut"));
  const before = item && difference(wordsOf(item), wordsOf(after)).join(" · ");

  return (
    <Card>
      <Column>
        <TitleRow title={after.name}>
          <Tag tone={OUTCOME_TONES[outcome]} label={t(`menuImport.outcome.${outcome}`)} />
        </TitleRow>
        <Text variant="meta" ink="secondary">
          {facts.join(" · ") + (before ? `\n${t("menuImport.was", { before })}` : "")}
        </Text>
      </Column>
    </Card>
  );
}
