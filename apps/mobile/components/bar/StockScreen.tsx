import { setItemAvailability } from "@banquette/domain/menu/setItemAvailability";
import type { MenuItem } from "@banquette/domain/model/menuItem";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useLive } from "@/hooks/useLive";
import { useStaff } from "@/hooks/useStaff";
import { venueMenu } from "@/lib/firebase/queries/catalogue";
import { MenuList } from "../menu/MenuList";
import { BackHeader } from "../ui/BackHeader";
import { Callout } from "../ui/Callout";
import { Column } from "../ui/Layout";
import { ChoiceRow, RowGroup } from "../ui/ListRow";
import { Screen } from "../ui/Screen";

export function StockScreen() {
  const { t } = useTranslation();
  const menu = useLive(venueMenu(useStaff().venueId));
  return (
    <Screen title={t("bar.stock")} header={<BackHeader title={t("bar.stock")} parent="/staff" />}>
      <MenuList
        menu={menu}
        renderItem={(item) => <StockRow key={`${item.id}/${item.available}`} item={item} />}
      />
    </Screen>
  );
}

function StockRow({ item: { id, name, available } }: { item: MenuItem }) {
  const { t } = useTranslation();
  const request = useCommand(setItemAvailability);
  return (
    <Column gap="sm">
      <RowGroup>
        <ChoiceRow
          role="switch"
          title={name}
          detail={t(available ? "menu.available" : "menu.soldOut")}
          checked={available}
          disabled={request.sending}
          onPress={() => request.send({ menuItemId: id, available: !available })}
        />
      </RowGroup>
      <Callout text={request.error} />
    </Column>
  );
}
