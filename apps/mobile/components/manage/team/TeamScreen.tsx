import type { Profile } from "@banquette/domain/model/profile";
import type { Venue } from "@banquette/domain/model/venue";
import { textMatcher } from "@banquette/domain/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLive } from "@/hooks/useLive";
import { venueTeam } from "@/lib/firebase/queries/manage";
import { BackHeader } from "../../ui/BackHeader";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Field } from "../../ui/Field";
import { List } from "../../ui/List";
import { NotLoaded } from "../../ui/NotLoaded";
import { Screen } from "../../ui/Screen";
import { SheetSequence } from "../../ui/Sheet";
import { Actions } from "../Actions";
import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";
import { NewMemberSheet } from "./NewMemberSheet";

const activeFirst = (a: Profile, b: Profile) =>
  Number(b.active) - Number(a.active) || a.displayName.localeCompare(b.displayName);

export function TeamScreen({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { data: team, ...load } = useLive(venueTeam(venue.id));
  const [query, setQuery] = useState("");
  const [adding, setAdding] = useState(false);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = team?.find(({ id }) => id === openedId);
  const matches = textMatcher(query);

  function startAdding() {
    // A search would hide the new account.
    setQuery("");
    setAdding(true);
  }

  return (
    <Screen
      wide
      title={t("manage.team.title")}
      header={
        <>
          <BackHeader title={t("manage.team.title")} parent="/manage" />
          <Actions>
            <Field kind="search" label={t("team.search")} value={query} onChangeText={setQuery} />
          </Actions>
        </>
      }
      footer={
        <Actions>
          <Button icon="person-add" label={t("team.add")} onPress={startAdding} />
        </Actions>
      }
    >
      <List
        items={team
          ?.filter(({ displayName, staffLogin }) => matches(`${displayName} ${staffLogin ?? ""}`))
          .sort(activeFirst)}
        minItemWidth={340}
        renderItem={(member) => (
          <MemberRow member={member} onPress={() => setOpenedId(member.id)} />
        )}
        empty={
          team ? (
            <EmptyState icon="people" title={t("team.none.title")} text={t("team.none.text")} />
          ) : (
            <NotLoaded load={load} shape={[92, 92, 92]} />
          )
        }
      />
      {adding && (
        <SheetSequence>
          <NewMemberSheet venue={venue} onClose={() => setAdding(false)} />
        </SheetSequence>
      )}
      {opened && (
        <SheetSequence>
          <MemberSheet member={opened} onClose={() => setOpenedId(null)} />
        </SheetSequence>
      )}
    </Screen>
  );
}
