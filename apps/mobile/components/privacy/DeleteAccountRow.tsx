import { deleteAccount } from "@banquette/domain/account/deleteAccount";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useCommand } from "@/hooks/useCommand";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { ListRow } from "../ui/ListRow";

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="trash"
        tone="bad"
        title={t("myAccount.delete.action")}
        detail={t("myAccount.delete.detail")}
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { session, toast } = useApp();
  const request = useCommand(deleteAccount);

  async function confirm() {
    if (!(await request.send({}))?.ok) return;
    toast.show("good", t("myAccount.delete.done"));
    await session.signOut();
  }

  return (
    <ConfirmSheet
      title={t("myAccount.delete.title")}
      text={t("myAccount.delete.text")}
      confirmLabel={t("myAccount.delete.action")}
      dismissLabel={t("myAccount.delete.keep")}
      request={request}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
