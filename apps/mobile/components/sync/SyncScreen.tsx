import { useTranslation } from "react-i18next";
import { useLeftBehind, useOpenConflicts } from "@/hooks/useManager";
import { useOutbox } from "@/hooks/useOutbox";
import { useStaff } from "@/hooks/useStaff";
import { BackHeader } from "../ui/BackHeader";
import { Callout } from "../ui/Callout";
import { EmptyState } from "../ui/EmptyState";
import { List } from "../ui/List";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { ActionCard } from "./ActionCard";
import { ConflictCard } from "./ConflictCard";
import { DamagedEntryCard } from "./DamagedEntryCard";
import { DiscardButton } from "./DiscardButton";
import { TroubledEntry } from "./TroubledEntry";

export function SyncScreen() {
  const { t } = useTranslation();
  const { waiting, troubled, damaged, storageFailing } = useOutbox();
  const conflicts = useOpenConflicts();

  const leftBehind = useLeftBehind();
  const { discard } = useStaff().leftBehind;

  const cards = {
    attention: [
      ...troubled.map((entry) => <TroubledEntry key={entry.command.id} entry={entry} />),
      ...damaged.map((entry) => <DamagedEntryCard key={entry.key} entry={entry} />),
    ],
    conflicts: conflicts.map((conflict) => <ConflictCard key={conflict.id} conflict={conflict} />),
    leftBehind: leftBehind.map(({ key, entry, by }) => (
      <ActionCard
        key={key}
        command={entry.command}
        tableLabel={entry.tableLabel}
        by={by}
        tone="bad"
      >
        <DiscardButton onDiscard={() => discard(key)} />
      </ActionCard>
    )),
    waiting: waiting.map(({ command, tableLabel }) => (
      <ActionCard key={command.id} command={command} tableLabel={tableLabel} tone="caution" />
    )),
  };
  const rows = (["attention", "conflicts", "leftBehind", "waiting"] as const).flatMap((group) => {
    if (cards[group].length === 0) return [];
    const heading = (
      <Section key="heading" label={t(`sync.${group}.label`)}>
        <Text variant="meta" ink="secondary">
          {t(`sync.${group}.text`)}
        </Text>
      </Section>
    );
    return [heading, ...cards[group]].map((row) => ({ id: `${group}/${row.key}`, row }));
  });

  return (
    <Screen title={t("sync.title")} header={<BackHeader title={t("sync.title")} parent="/staff" />}>
      <List
        items={rows}
        renderItem={({ row }) => row}
        header={storageFailing ? <Callout text={t("sync.storageFailing")} /> : null}
        empty={
          <EmptyState icon="cloud-done" title={t("sync.none.title")} text={t("sync.none.text")} />
        }
      />
    </Screen>
  );
}
