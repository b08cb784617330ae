import type { Bill } from "@banquette/domain/service/ledger";

export interface TableSheetProps extends Bill {
  onClose: () => void;
}
