import type { DataExport } from "@banquette/domain/account/dataExport";
import type { CallFailure } from "@/lib/backend";
import { useApp } from "./useApp";
import { useShareFile } from "./useShareFile";

const FILE = { name: "banquette-my-data.json", mimeType: "application/json" };

export function useDataExport() {
  const { connection } = useApp();
  return useShareFile(async () => {
    const reply = (await connection.call("exportData", {})) as DataExport | CallFailure;
    return reply.ok ? { ...FILE, content: reply.json } : reply;
  });
}
