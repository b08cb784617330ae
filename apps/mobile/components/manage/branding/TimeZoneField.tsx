import { wallClockAt } from "@banquette/domain/setup/events/wallClock";
import { findTimeZones } from "@banquette/domain/setup/venue/timeZones";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "@/hooks/useNow";
import { EmptyState } from "../../ui/EmptyState";
import { Field } from "../../ui/Field";
import { ChoiceRow, ListRow, RowGroup } from "../../ui/ListRow";
import { Sheet } from "../../ui/Sheet";

const regionOf = (zone: string) => zone.replace(/\/.*/, "");
const placeOf = (zone: string) => zone.replace(/.*\//, "").replaceAll("_", " ");

export function TimeZoneField({
  value,
  onChange,
}: {
  value: string;
  onChange: (zone: string) => void;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const [query, setQuery] = useState<string | null>(null);
  const zones = query === null ? [] : findTimeZones(query, value);
  const timeIn = (zone: string) => t("timeZone.now", wallClockAt(now, zone));

  return (
    <RowGroup>
      <ListRow
        icon="globe"
        title={t("timeZone.label")}
        detail={`${placeOf(value)} · ${timeIn(value)}`}
        onPress={() => setQuery("")}
      />
      {query !== null && (
        <Sheet title={t("timeZone.label")} onClose={() => setQuery(null)}>
          <Field kind="search" label={t("timeZone.search")} value={query} onChangeText={setQuery} />
          <RowGroup>
            {zones.length === 0 && (
              <EmptyState
                icon="globe"
                title={t("timeZone.none.title")}
                text={t("timeZone.none.text")}
              />
            )}
            {zones.map((zone) => (
              <ChoiceRow
                key={zone}
                role="radio"
                title={placeOf(zone)}
                detail={`${regionOf(zone)} · ${timeIn(zone)}`}
                checked={zone === value}
                onPress={() => {
                  onChange(zone);
                  setQuery(null);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </RowGroup>
  );
}
