import { menuSections } from "@banquette/domain/menu/sections";
import { menuTabSchema, type MenuItem, type MenuTab } from "@banquette/domain/model/menuItem";
import { textMatcher } from "@banquette/domain/search";
import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useColumn } from "@/hooks/useColumn";
import type { Loadable } from "@/hooks/useLive";
import { space } from "@/lib/design/tokens";
import { EmptyState } from "../ui/EmptyState";
import { Field } from "../ui/Field";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Segmented } from "../ui/Segmented";
import { Text } from "../ui/Text";

interface Props {
  menu: Loadable<MenuItem[]>;
  renderItem: (item: MenuItem) => ReactElement;
}

/** The menu by tab and section. A search looks through both tabs. */
export function MenuList({ menu, renderItem }: Props) {
  const { t } = useTranslation();
  const column = useColumn();
  const [chosenTab, setTab] = useState<MenuTab | null>(null);
  const firstFilledTab = menuTabSchema.options.find((option) =>
    menu.data?.some((item) => item.tab === option && !item.archived),
  );
  const tab = chosenTab ?? firstFilledTab ?? "vip";
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed.trim());
  const matches = textMatcher(search);
  const found =
    (search
      ? menu.data?.filter(({ name, section }) => matches(`${name} ${section}`))
      : menu.data) ?? [];
  const rows = (search ? menuTabSchema.options : [tab]).flatMap((shown) =>
    menuSections(found, shown).flatMap(({ section, items }) => {
      const heading = [search && t(`menu.tab.${shown}`), section].filter(Boolean).join(" · ");
      return heading ? [{ id: `${shown}/${section}`, heading }, ...items] : items;
    }),
  );
  const emptiness = !firstFilledTab ? "venues.noMenu" : search ? "menu.noMatch" : "menu.none";

  return (
    <>
      <Column gap="sm" style={[column, { paddingBottom: space.sm }]}>
        <Field kind="search" label={t("menu.search")} value={typed} onChangeText={setTyped} />
        {!search && (
          <Segmented
            options={menuTabSchema.options.map((value) => ({
              value,
              label: t(`menu.tab.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        )}
      </Column>
      <List
        key={tab}
        items={rows}
        getItemType={(row) => ("heading" in row ? "heading" : "item")}
        renderItem={(row) =>
          "heading" in row ? (
            <Text role="heading" aria-level={2} variant="section" style={{ paddingTop: space.sm }}>
              {row.heading}
            </Text>
          ) : (
            renderItem(row)
          )
        }
        empty={
          menu.data ? (
            <EmptyState icon="wine" title={t(`${emptiness}.title`)} text={t(`${emptiness}.text`)} />
          ) : (
            <NotLoaded load={menu} shape={[56, 56, 56, 56, 56]} />
          )
        }
      />
    </>
  );
}
