import { useTranslation } from "react-i18next";
import type { Loadable } from "@/hooks/useLive";
import { EmptyState } from "./EmptyState";
import { Skeleton } from "./Skeleton";

interface Props {
  load: Pick<Loadable<unknown>, "status" | "retry">;
  /** The heights of the skeleton's blocks. */
  shape: number[];
}

/** Stands in for data that is not there: a skeleton while it may come, then what to do. */
export function NotLoaded({ load: { status, retry }, shape }: Props) {
  const { t } = useTranslation();
  if (status === "connecting" || status === "live") return <Skeleton heights={shape} />;
  const cause = status === "offline" ? "offline" : "failed";
  return (
    <EmptyState
      icon={cause === "offline" ? "cloud-offline" : "alert-circle"}
      title={t(`load.${cause}.title`)}
      text={t(`load.${cause}.text`)}
      action={{ label: t("common.tryAgain"), onPress: retry }}
    />
  );
}
