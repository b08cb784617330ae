import { languageSchema } from "@banquette/domain/language";
import { useLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { moneyFormat, timeFormat } from "@/lib/i18n/format";

export const useLanguage = () => languageSchema.parse(useTranslation().i18n.language);

export const useMoney = () => moneyFormat(useLocales()[0].languageTag);

/** Dates in the app's language, and in the venue's time zone. */
export function useVenueTime(venue: { timezone: string } | null | undefined) {
  const [device] = useLocales();
  const language = useLanguage();
  return timeFormat(
    device.languageCode === language ? device.languageTag : language,
    venue?.timezone,
  );
}

/** The country that a phone number typed without its code is taken to be from. */
export const useRegion = () => useLocales()[0].regionCode;
