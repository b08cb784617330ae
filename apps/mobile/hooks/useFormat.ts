import { languageSchema } from "@banquette/domain/language";
import type { Locale } from "expo-localization";
import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { moneyFormat, timeFormat } from "@/lib/i18n/format";

/** Read once at the root: asking the device is too slow for every row of a list. */
export const DeviceLocaleContext = createContext<
  Pick<Locale, "languageTag" | "languageCode" | "regionCode">
>({ languageTag: "en", languageCode: "en", regionCode: null });

export const useLanguage = () => languageSchema.parse(useTranslation().i18n.language);

export const useMoney = () => moneyFormat(use(DeviceLocaleContext).languageTag);

export function useMinimumWords() {
  const { t } = useTranslation();
  const money = useMoney();
  return (cents: number) =>
    cents > 0 ? t("plan.minimumOf", { amount: money.short(cents) }) : t("eventTables.noMinimum");
}

/** Dates in the app's language, and in the venue's time zone. */
export function useVenueTime(venue: { timezone: string } | null | undefined) {
  const device = use(DeviceLocaleContext);
  const language = useLanguage();
  return timeFormat(
    device.languageCode === language ? device.languageTag : language,
    venue?.timezone,
  );
}

/** The country that a phone number typed without its code is taken to be from. */
export const useRegion = () => use(DeviceLocaleContext).regionCode;
