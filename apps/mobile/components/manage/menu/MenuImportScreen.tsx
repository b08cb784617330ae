import type { ItemFields } from "@banquette/domain/setup/menu/fields";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useLeaving } from "@/hooks/useLeaving";
import { LeaveGuard } from "../../ui/LeaveGuard";
import { ImportPreview } from "./ImportPreview";
import { ImportSource, type NamedFile } from "./ImportSource";
import { useTabParam } from "./useTabParam";

export function MenuImportScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { toast } = useApp();
  const tab = useTabParam("vip");
  const [pasted, setPasted] = useState("");
  const [file, setFile] = useState<NamedFile | null>(null);
  const { leaving, leave } = useLeaving();
  const closePreview = () => setFile(null);

  function finish(items: ItemFields[]) {
    const [first] = items;
    if (first) toast.show("good", t("menuImport.done", { count: items.length }));
    // Opens a tab that shows what came in.
    const shown = items.find((item) => item.tab === tab) ?? first;
    leave(() => router.dismissTo({ pathname: "/manage/menu", params: { tab: shown?.tab ?? tab } }));
  }

  return (
    <>
      {file ? (
        <ImportPreview file={file} onChange={closePreview} onImported={finish} />
      ) : (
        <ImportSource pasted={pasted} onPaste={setPasted} onRead={setFile} />
      )}
      <LeaveGuard
        dirty={!leaving && (pasted !== "" || !!file)}
        onBack={file ? closePreview : undefined}
      />
    </>
  );
}
