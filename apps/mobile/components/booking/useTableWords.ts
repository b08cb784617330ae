import { minSpendFor } from "@banquette/domain/booking/bookTable";
import type { VenueEvent } from "@banquette/domain/model/event";
import type { Table } from "@banquette/domain/model/floor";
import { memoize } from "es-toolkit/function/memoize";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useMinimumWords } from "@/hooks/useFormat";
import type { TableState } from "./TableRow";

/** Each table is worded once: a room has hundreds, and any guest's booking redraws it. */
export function useTableWords(event: VenueEvent) {
  const { t } = useTranslation();
  const minimumOf = useMinimumWords();

  return useMemo(() => {
    const nameOf = memoize((table: Table) => t("plan.table", table));
    const wordFor = memoize((state: TableState) => t(`plan.${state}`));
    const factsOf = memoize((table: Table) =>
      [
        t(`plan.category.${table.category}`),
        t("plan.seats", { count: table.seats }),
        minimumOf(minSpendFor(event, table)),
      ].join(" · "),
    );
    const spoken = (table: Table, state: TableState) =>
      `${nameOf(table)}, ${factsOf(table)}, ${wordFor(state)}`;
    return { factsOf, spoken };
  }, [t, minimumOf, event]);
}
