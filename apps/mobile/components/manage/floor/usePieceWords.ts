import { isTable, type Piece } from "@banquette/domain/model/floor";
import { useTranslation } from "react-i18next";
import { useMoney } from "@/hooks/useFormat";

export function usePieceWords(piece: Piece) {
  const { t } = useTranslation();
  const money = useMoney();
  const { label } = piece;
  const [name, ...parts] = isTable(piece)
    ? [
        t("plan.table", { label }),
        t(`plan.category.${piece.category}`),
        t("plan.seats", { count: piece.seats }),
        piece.minSpendCents > 0 && money.short(piece.minSpendCents),
      ]
    : [
        t("planEditor.area", { label }),
        t("planEditor.size", { width: piece.width, height: piece.height }),
      ];
  const facts = parts.filter(Boolean).join(" · ");
  return { title: isTable(piece) ? name : label, facts, spoken: `${name}, ${facts}` };
}
