import type { Table } from "@banquette/domain/model/floor";
import { useTranslation } from "react-i18next";
import { useStaff } from "@/hooks/useStaff";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Layout";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

export function OwnTablesSheet({
  tables,
  ownIds,
  onClose,
}: {
  tables: Table[];
  ownIds: string[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { shifts } = useStaff();
  return (
    <Sheet
      title={t("recap.mine")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Text ink="copy">{t("recap.mineHint")}</Text>
      <Row wrap>
        {tables.map(({ id, label }) => (
          <Chip
            key={id}
            role="checkbox"
            label={label}
            chosen={ownIds.includes(id)}
            onPress={() => shifts.toggleOwnTable(id)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
