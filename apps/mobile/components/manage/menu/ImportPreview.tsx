import type { ItemFields } from "@banquette/domain/setup/menu/fields";
import { previewImport } from "@banquette/domain/setup/menu/previewImport";
import { changeOf, saveMenuItems } from "@banquette/domain/setup/menu/saveMenuItems";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { BackHeader } from "../../ui/BackHeader";
import { Button } from "../../ui/Button";
import { Callout } from "../../ui/Callout";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Layout";
import { List } from "../../ui/List";
import { NotLoaded } from "../../ui/NotLoaded";
import { Screen } from "../../ui/Screen";
import { SubmitButton } from "../../ui/SubmitButton";
import { Tag } from "../../ui/Tag";
import { TitleRow } from "../TitleRow";
import { ImportLineRow, OUTCOME_TONES, ProblemRow } from "./ImportRows";
import type { NamedFile } from "./ImportSource";
import { TabChoice } from "./TabChoice";
import { useOwnMenu } from "./useOwnMenu";
import { useTabParam } from "./useTabParam";

/** What most needs checking comes first. */
const OUTCOMES = ["updated", "added", "unchanged"] as const;
const OVERTAKEN = ["edited_elsewhere", "item_exists", "not_found"];

interface Props {
  file: NamedFile;
  onChange: () => void;
  onImported: (items: ItemFields[]) => void;
}

export function ImportPreview({ file, onChange, onImported }: Props) {
  const { t } = useTranslation();
  const load = useOwnMenu();
  const request = useCommand(saveMenuItems);
  const [tab, setTab] = useState(useTabParam("vip"));

  const { lines, problems } = load.data
    ? previewImport(file, load.data, { tab, section: t("menuImport.otherSection") })
    : { lines: [], problems: file.problems };
  const blocked = problems.length > 0;
  const groups = OUTCOMES.map((outcome) => ({
    outcome,
    lines: lines.filter((line) => line.outcome === outcome),
  })).filter((group) => group.lines.length > 0);
  const rows = blocked ? problems : groups.flatMap((group) => group.lines);
  const changed = lines.filter(({ outcome }) => outcome !== "unchanged");
  const changes = changed.map(({ item, after }) => changeOf(item, after));
  const count = changes.length;

  const footer = blocked ? (
    <Callout text={t("menuImport.blocked", { count: problems.length })} />
  ) : count > 0 || request.sending ? (
    <SubmitButton
      label={t("menuImport.action", { count })}
      request={
        OVERTAKEN.includes(request.reason ?? "")
          ? { ...request, error: t("menuImport.overtaken") }
          : request
      }
      onPress={async () =>
        (await request.send({ changes }))?.ok && onImported(changed.map(({ after }) => after))
      }
    />
  ) : (
    load.data && (
      <>
        <Callout tone="good" text={t("menuImport.upToDate")} />
        <Button label={t("common.done")} onPress={() => onImported([])} />
      </>
    )
  );

  const summary = (
    <Column gap="lg">
      <Card>
        <TitleRow title={file.name}>
          <Button compact variant="secondary" label={t("menuImport.change")} onPress={onChange} />
        </TitleRow>
        <Callout
          tone="info"
          text={
            file.ignoredColumns.length > 0 &&
            t("menuImport.ignored", { columns: file.ignoredColumns.join(", ") })
          }
        />
      </Card>
      {file.rows.some((row) => !row.tab) && (
        <TabChoice label={t("menuImport.intoTab")} value={tab} onChange={setTab} />
      )}
      {!blocked && (
        <Row wrap>
          {groups.map(({ outcome, lines: { length } }) => (
            <Tag
              key={outcome}
              tone={OUTCOME_TONES[outcome]}
              label={t(`menuImport.tally.${outcome}`, { count: length })}
            />
          ))}
        </Row>
      )}
    </Column>
  );

  return (
    <Screen
      title={t("menuImport.preview")}
      header={
        <BackHeader title={t("menuImport.preview")} parent="/manage/menu" onBack={onChange} />
      }
      footer={footer}
    >
      <List
        items={rows.map((row, index) => ({ id: String(index), row }))}
        renderItem={({ row }) =>
          "problem" in row ? <ProblemRow {...row} /> : <ImportLineRow {...row} />
        }
        header={summary}
        empty={<NotLoaded load={load} shape={[74, 74, 74]} />}
      />
    </Screen>
  );
}
