import type { ReactNode } from "react";
import { useHeldBack } from "@/hooks/useHeldBack";
import { BackHeader } from "../ui/BackHeader";
import { Column } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Text } from "../ui/Text";

interface Props {
  title: string;
  text: string;
  footer: ReactNode;
  /** Returns to the step before. Without it, Back leaves the screen. */
  onBack?: () => void;
  children: ReactNode;
}

export function SignInFrame({ title, text, footer, onBack, children }: Props) {
  useHeldBack(!!onBack, () => onBack?.());
  return (
    <Screen title={title} header={<BackHeader parent="/" onBack={onBack} />} footer={footer}>
      {/* Each step starts at its top. */}
      <ScrollBody key={title}>
        <Column gap="sm">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text ink="secondary">{text}</Text>
        </Column>
        {children}
      </ScrollBody>
    </Screen>
  );
}
