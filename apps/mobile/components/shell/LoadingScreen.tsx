import type { Href } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { BackHeader } from "../ui/BackHeader";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";

/** An inner screen whose subject has not arrived yet. */
export function LoadingScreen({
  parent,
  ...props
}: ComponentProps<typeof NotLoaded> & { parent: Href }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.loading")} header={<BackHeader parent={parent} />}>
      <ScrollBody>
        <NotLoaded {...props} />
      </ScrollBody>
    </Screen>
  );
}
