import type { DataExport } from "@banquette/domain/account/dataExport";
import type { CallFailure } from "@/lib/backend";
import { shareFile } from "@/lib/device/shareFile";
import { useApp } from "./useApp";
import { useRequest } from "./useRequest";

const FILE = { name: "banquette-my-data.json", mimeType: "application/json" };

export function useDataExport() {
  const { connection } = useApp();
  return useRequest(async () => {
    const reply = (await connection.call("exportData", {})) as DataExport | CallFailure;
    if (!reply.ok) return reply;
    return shareFile({ ...FILE, content: reply.json }).then(
      () => ({ ok: true }) as const,
      () => ({ ok: false, reason: "export_not_saved" }) as const,
    );
  });
}
