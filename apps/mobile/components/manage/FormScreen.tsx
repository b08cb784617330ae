import type { Href } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useApp } from "@/hooks/useApp";
import { useGoBack } from "@/hooks/useGoBack";
import { BackHeader } from "../ui/BackHeader";
import { LeaveGuard } from "../ui/LeaveGuard";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Actions } from "./Actions";

interface Props {
  title: string;
  parent: Href;
  dirty: boolean;
  /** Set once the form is saved: the screen closes, and says this. */
  outcome: string | null;
  actions: ReactNode;
  children: ReactNode;
}

/** A form too long for a sheet. */
export function FormScreen({ title, parent, dirty, outcome, actions, children }: Props) {
  const { toast } = useApp();
  const goBack = useGoBack(parent);
  const close = useEffectEvent((text: string) => {
    toast.show("good", text);
    goBack();
  });
  // In an effect, so that the guard has stood down by the time the screen is left.
  useEffect(() => {
    if (outcome) close(outcome);
  }, [outcome]);

  return (
    <Screen
      wide
      title={title}
      header={<BackHeader title={title} parent={parent} />}
      footer={<Actions>{actions}</Actions>}
    >
      <ScrollBody>{children}</ScrollBody>
      <LeaveGuard dirty={dirty && !outcome} />
    </Screen>
  );
}
