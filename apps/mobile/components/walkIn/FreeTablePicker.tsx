import { useTranslation } from "react-i18next";
import { useFreeTables } from "@/hooks/useFreeTables";
import { useNight } from "@/hooks/useStaff";
import { Callout } from "../ui/Callout";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Layout";
import { NotLoaded } from "../ui/NotLoaded";

interface Props {
  partySize: number;
  chosenId: string | undefined;
  onChoose: (tableId: string) => void;
}

export function FreeTablePicker({ partySize, chosenId, onChoose }: Props) {
  const { t } = useTranslation();
  const heldIds = useNight((night) => night.event?.heldTableIds);
  const load = useFreeTables();
  const tables = load.data?.filter(({ seats }) => seats >= partySize);
  if (!tables) return <NotLoaded load={load} shape={[56, 56]} />;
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
