import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

const SHOWN_AT_FIRST = 8;

interface Props<Item> {
  label: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  /** The items are cards themselves. */
  bare?: boolean;
}

export function ReportSection<Item extends { id: string }>({
  label,
  items,
  renderItem,
  bare,
}: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const Frame = bare && items.length > 0 ? Fragment : Card;
  return (
    <Section label={label}>
      <Frame>
        {items.length === 0 && <Text ink="secondary">{t("report.none")}</Text>}
        {items.slice(0, shown).map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
        {items.length > shown && (
          <Button
            variant="text"
            label={t("report.showAll", { total: items.length })}
            onPress={() => setShown(Infinity)}
          />
        )}
      </Frame>
    </Section>
  );
}
