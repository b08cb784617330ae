import { useRouter } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { LeaveGuard } from "../../ui/LeaveGuard";
import { ImportPreview } from "./ImportPreview";
import { ImportSource, type NamedFile } from "./ImportSource";

export function MenuImportScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { toast } = useApp();
  const [pasted, setPasted] = useState("");
  const [file, setFile] = useState<NamedFile | null>(null);
  const [finished, setFinished] = useState(false);

  // Only once the guard has been lifted.
  useEffect(() => {
    if (finished) router.dismissTo("/manage/menu");
  }, [finished, router]);

  function finish(count: number) {
    if (count > 0) toast.show("good", t("menuImport.done", { count }));
    setFinished(true);
  }

  return (
    <>
      {file ? (
        <ImportPreview file={file} onChange={() => setFile(null)} onImported={finish} />
      ) : (
        <ImportSource pasted={pasted} onPaste={setPasted} onRead={setFile} />
      )}
      <LeaveGuard dirty={!finished && (pasted !== "" || !!file?.rows.length)} />
    </>
  );
}
