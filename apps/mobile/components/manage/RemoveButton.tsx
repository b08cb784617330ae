import { useState } from "react";
import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import type { RequestState } from "../ui/SubmitButton";

interface Props {
  label: string;
  question: string;
  consequence: string;
  request: RequestState & { clearError: () => void };
  onConfirm: () => unknown;
}

/** Removes what a sheet is editing, after asking. */
export function RemoveButton({ label, question, consequence, request, onConfirm }: Props) {
  const [asking, setAsking] = useState(false);
  function close() {
    request.clearError();
    setAsking(false);
  }
  return (
    <>
      <Button compact variant="destructive" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={question}
          text={consequence}
          confirmLabel={label}
          request={request}
          onConfirm={onConfirm}
          onClose={close}
        />
      )}
    </>
  );
}
