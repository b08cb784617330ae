import type { Href } from "expo-router";
import { useState, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useGoBack } from "@/hooks/useGoBack";
import { useLeaving } from "@/hooks/useLeaving";
import { BackHeader } from "../ui/BackHeader";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Row } from "../ui/Layout";
import { LeaveGuard } from "../ui/LeaveGuard";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import type { RequestState } from "../ui/SubmitButton";
import { Actions } from "./Actions";
import { UploadingContext } from "./PictureField";

interface Save<Output> {
  label: string;
  /** What is said as the screen closes. */
  outcome: string;
  send: (values: Output) => Promise<{ ok: boolean } | null>;
}

interface Props<Values extends FieldValues, Output> {
  title: string;
  parent: Href;
  form: UseFormReturn<Values, unknown, Output>;
  request: RequestState;
  /** One button each, the main one last. */
  saves: Save<Output>[];
  children: ReactNode;
}

/** A form too long for a sheet. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  parent,
  form: { control, handleSubmit },
  request,
  saves,
  children,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const goBack = useGoBack(parent);
  const { isDirty } = useFormState({ control });
  const [uploading, setUploading] = useState(false);
  const [tapped, setTapped] = useState(0);
  const { leaving, leave } = useLeaving();

  const buttons = saves.map((save, index) => (
    <Button
      key={save.label}
      fill
      variant={save === saves.at(-1) ? "primary" : "secondary"}
      label={request.unanswered && index === tapped ? t("common.tryAgain") : save.label}
      busy={request.sending && index === tapped}
      disabled={uploading || (request.sending && index !== tapped)}
      onPress={handleSubmit(async (values) => {
        setTapped(index);
        if (!(await save.send(values))?.ok) return;
        toast.show("good", save.outcome);
        leave(goBack);
      })}
    />
  ));

  return (
    <Screen
      wide
      title={title}
      header={<BackHeader title={title} parent={parent} />}
      footer={
        <Actions>
          <Callout text={request.error} />
          <Row>{buttons}</Row>
        </Actions>
      }
    >
      <LeaveGuard dirty={isDirty && !leaving}>
        <UploadingContext value={setUploading}>
          <ScrollBody>{children}</ScrollBody>
        </UploadingContext>
      </LeaveGuard>
    </Screen>
  );
}
