import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDataExport } from "@/hooks/useDataExport";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { ListRow } from "../ui/ListRow";

export function ExportDataRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="download"
        title={t("myAccount.export.action")}
        detail={t("myAccount.export.detail")}
        onPress={() => setAsking(true)}
      />
      {asking && <ExportSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const request = useDataExport();
  return (
    <ConfirmSheet
      variant="primary"
      title={t("myAccount.export.action")}
      text={t("myAccount.export.text")}
      confirmLabel={t("myAccount.export.confirm")}
      request={request}
      onConfirm={async () => (await request.send())?.ok && onClose()}
      onClose={onClose}
    />
  );
}
