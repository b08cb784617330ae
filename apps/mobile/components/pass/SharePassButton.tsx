import type { Pass } from "@banquette/domain/booking/pass";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { SharePassSheet } from "./SharePassSheet";

/** For staff, who send a caller their pass. */
export function SharePassButton({ pass }: { pass: Pass }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="share"
        label={t("pass.share.action")}
        onPress={() => setOpen(true)}
      />
      {open && <SharePassSheet pass={pass} onClose={() => setOpen(false)} />}
    </>
  );
}
