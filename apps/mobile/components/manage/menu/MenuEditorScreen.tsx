import { menuTabSchema } from "@banquette/domain/model/menuItem";
import type { SectionFields } from "@banquette/domain/setup/menu/fields";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSidePanel } from "@/hooks/useSidePanel";
import { BackHeader } from "../../ui/BackHeader";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Field } from "../../ui/Field";
import { Column } from "../../ui/Layout";
import { List } from "../../ui/List";
import { NotLoaded } from "../../ui/NotLoaded";
import { Screen } from "../../ui/Screen";
import { ScrollBody } from "../../ui/ScrollBody";
import { Segmented } from "../../ui/Segmented";
import { useLargeText } from "../../ui/useLargeText";
import { WithSidePanel } from "../../ui/WithSidePanel";
import { ItemFormSheet } from "./ItemFormSheet";
import { MenuLineRow } from "./MenuLineRow";
import { menuLines, type MenuLine } from "./menuLines";
import { MenuTools } from "./MenuTools";
import { SectionFormSheet } from "./SectionFormSheet";
import { useOwnMenu } from "./useOwnMenu";
import { useTabParam } from "./useTabParam";

export function MenuEditorScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const load = useOwnMenu();
  const { data: menu = [] } = load;
  const hasPanel = useSidePanel();
  const largeText = useLargeText();
  const [query, setQuery] = useState("");
  const [reordering, setReordering] = useState(false);
  // A form holds its line as it was on opening, which is what the edit is compared with.
  const [edited, setEdited] = useState<MenuLine | "new" | null>(null);
  const [lastPlace, setLastPlace] = useState<SectionFields | null>(null);

  const tabs = menuTabSchema.options.map((value) => {
    const count = menu.filter((item) => item.tab === value).length;
    const name = t(`menu.tab.${value}`);
    return { value, count, label: largeText ? name : `${name} · ${count}` };
  });
  const tab = useTabParam(tabs.find(({ count }) => count > 0)?.value ?? "vip");
  const place = lastPlace?.tab === tab ? lastPlace : { tab, section: "" };
  const sheet = {
    menu,
    onClose: () => setEdited(null),
    onSaved(savedIn: SectionFields) {
      router.setParams({ tab: savedIn.tab });
      setLastPlace(savedIn);
      // A search would hide the new item.
      if (edited === "new") setQuery("");
      setEdited(null);
    },
  };

  const mainAction = reordering ? (
    <Button icon="checkmark" label={t("common.done")} onPress={() => setReordering(false)} />
  ) : (
    <Button icon="add" label={t("menuEditor.addItem")} onPress={() => setEdited("new")} />
  );
  const tools = load.data && !reordering && (
    <Column gap="md">
      <Field kind="search" label={t("menuEditor.search")} value={query} onChangeText={setQuery} />
      <MenuTools menu={menu} tab={tab} onReorder={() => setReordering(true)} />
    </Column>
  );
  const tabSwitch = load.data && (
    <Segmented
      options={tabs}
      value={tab}
      onChange={(chosen) => router.setParams({ tab: chosen })}
    />
  );
  const panel = hasPanel && load.data && (
    <ScrollBody>
      {tabSwitch}
      {mainAction}
      {tools}
    </ScrollBody>
  );
  const searched = reordering ? "" : query;
  const absence = searched ? "noMatch" : "none";

  return (
    <Screen
      wide
      title={t("menuEditor.title")}
      header={
        <>
          <BackHeader title={t("menuEditor.title")} parent="/manage" />
          {!hasPanel && tabSwitch}
        </>
      }
      footer={!hasPanel && load.data && mainAction}
    >
      <WithSidePanel panel={panel}>
        <List
          key={tab}
          items={menuLines(menu, tab, searched)}
          getItemType={(line) => line.scope}
          renderItem={(line) => (
            <MenuLineRow line={line} reordering={reordering} onEdit={setEdited} />
          )}
          header={(!hasPanel && tools) || null}
          empty={
            load.data ? (
              <EmptyState
                icon={searched ? "search" : "wine"}
                title={t(`menuEditor.${absence}.title`)}
                text={t(`menuEditor.${absence}.text`)}
              />
            ) : (
              <NotLoaded load={load} shape={[56, 66, 66, 66, 66]} />
            )
          }
        />
      </WithSidePanel>
      {edited === "new" ? (
        <ItemFormSheet place={place} {...sheet} />
      ) : edited?.scope === "item" ? (
        <ItemFormSheet place={edited.item} item={edited.item} {...sheet} />
      ) : (
        edited && <SectionFormSheet place={edited.item} {...sheet} />
      )}
    </Screen>
  );
}
