import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApp, useOnline } from "@/hooks/useApp";
import { useRequest } from "@/hooks/useRequest";
import type { WalletService } from "@/lib/services";
import { SubmitButton } from "../ui/SubmitButton";

interface Props {
  wallet: WalletService;
  bookingId: string;
}

export function AddToWalletButton({ wallet, bookingId }: Props) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const online = useOnline();
  const request = useRequest(wallet.add);
  const [offered, setOffered] = useState(false);
  useEffect(() => {
    if (online) wallet.isOffered().then(setOffered, () => setOffered(false));
  }, [wallet, online]);
  if (!offered) return null;

  async function add() {
    const outcome = await request.send(bookingId);
    if (outcome?.ok && outcome.pass !== "declined") {
      toast.show("good", t(`pass.wallet.${outcome.pass}`));
    }
  }
  return (
    <SubmitButton
      variant="secondary"
      icon="wallet"
      label={t("pass.wallet.action")}
      request={request}
      onPress={add}
    />
  );
}
