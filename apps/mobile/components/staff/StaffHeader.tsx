import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNight, useWorkingNight } from "@/hooks/useStaff";
import { COMPACT_TEXT_SCALE } from "@/lib/design/tokens";
import { SyncButton } from "../sync/SyncButton";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { ShiftWarning } from "./ShiftWarning";

interface Props {
  action?: ReactNode;
  /** Takes the place of the person and the night. */
  children?: ReactNode;
}

/** Who is working, as what, on which night, and whether their work has reached the server. */
export function StaffHeader({ action, children }: Props) {
  const { t } = useTranslation();
  const { role, nickname } = useWorkingNight().shift;
  const title = useNight((night) => night.event?.title);
  return (
    <Column gap="sm">
      <Row>
        <Column fill>
          {children || (
            <>
              <Text
                role="heading"
                variant="section"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
              >{`${t(`staff.role.${role}`)} · ${nickname}`}</Text>
              <Text
                variant="meta"
                ink="copy"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
              >
                {title}
              </Text>
            </>
          )}
        </Column>
        {action}
        <SyncButton />
      </Row>
      <ShiftWarning />
    </Column>
  );
}
