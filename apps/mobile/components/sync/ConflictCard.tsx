import type { Conflict } from "@banquette/domain/model/conflict";
import { settleConflict } from "@banquette/domain/shift/settleConflict";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { outboxCommandSchema } from "@/lib/outbox/commands";
import { Card } from "../ui/Card";
import { SubmitButton } from "../ui/SubmitButton";
import { ActionCard } from "./ActionCard";
import { Disagreement } from "./Disagreement";

export function ConflictCard({ conflict }: { conflict: Conflict }) {
  const { t } = useTranslation();
  const request = useCommand(settleConflict);
  // A colleague's newer app may have sent a command that this one cannot describe.
  const { data: command } = outboxCommandSchema.safeParse(conflict.command);
  const isOpen = conflict.settledAt === null;

  const body = (
    <>
      <Disagreement reason={conflict.reason} applied={conflict.applied} />
      {isOpen && (
        <SubmitButton
          variant="secondary"
          label={t("sync.settle")}
          request={request}
          onPress={() => request.send({ conflictId: conflict.id })}
        />
      )}
    </>
  );
  if (!command) return <Card>{body}</Card>;
  return (
    <ActionCard
      command={command}
      tableLabel={conflict.tableLabel}
      by={conflict.nickname}
      tone={isOpen ? "bad" : "neutral"}
    >
      {body}
    </ActionCard>
  );
}
