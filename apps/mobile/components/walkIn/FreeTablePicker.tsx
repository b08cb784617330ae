import type { Table } from "@banquette/domain/model/floor";
import { useTranslation } from "react-i18next";
import { useNight } from "@/hooks/useStaff";
import { Callout } from "../ui/Callout";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Layout";

interface Props {
  tables: Table[];
  chosenId: string | undefined;
  onChoose: (tableId: string) => void;
}

export function FreeTablePicker({ tables, chosenId, onChoose }: Props) {
  const { t } = useTranslation();
  const heldIds = useNight((night) => night.event?.heldTableIds);
  if (tables.length === 0) return <Callout tone="info" text={t("walkIn.noTable")} />;
  return (
    <Row wrap role="radiogroup">
      {tables.map(({ id, label, seats }) => (
        <Chip
          key={id}
          label={[
            label,
            t("plan.seats", { count: seats }),
            heldIds?.includes(id) && t("walkIn.held"),
          ]
            .filter(Boolean)
            .join(" · ")}
          chosen={id === chosenId}
          onPress={() => onChoose(id)}
        />
      ))}
    </Row>
  );
}
