import { deleteDraft } from "@banquette/domain/setup/events/deleteDraft";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useGoBack } from "@/hooks/useGoBack";
import { ConfirmSheet } from "../../ui/ConfirmSheet";

export function DeleteDraftSheet({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const goBack = useGoBack("/manage/events");
  const request = useCommand(deleteDraft);
  return (
    <ConfirmSheet
      title={t("programme.deleteDraft.title")}
      text={t("programme.deleteDraft.text")}
      confirmLabel={t("programme.deleteDraft.action")}
      request={request}
      onConfirm={async () => (await request.send({ eventId }))?.ok && goBack()}
      onClose={onClose}
    />
  );
}
