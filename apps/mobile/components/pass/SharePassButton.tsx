import type { Pass } from "@banquette/domain/booking/pass";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { SharePassSheet } from "./SharePassSheet";

type Look = Pick<ComponentProps<typeof Button>, "variant" | "compact" | "fill">;

/** Needs no guest account, so staff can send a caller their pass too. */
export function SharePassButton({ pass, ...look }: { pass: Pass } & Look) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="share"
        label={t("pass.share.action")}
        onPress={() => setOpen(true)}
        {...look}
      />
      {open && <SharePassSheet pass={pass} onClose={() => setOpen(false)} />}
    </>
  );
}
