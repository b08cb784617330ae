import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/lib/design/theme";
import { sizes, space } from "@/lib/design/tokens";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { ToggleMark } from "./ToggleMark";
import { useLargeText } from "./useLargeText";

interface Content {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}

export function RowIcon(props: ComponentProps<typeof IconTile>) {
  return useLargeText() ? null : <IconTile {...props} />;
}

function RowContent({ title, detail, icon, tone, trailing }: Content) {
  return (
    <>
      {icon && <RowIcon icon={icon} tone={tone} />}
      <Column fill>
        <Text variant="row">{title}</Text>
        {!!detail && (
          <Text variant="meta" ink="secondary">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
}

export function LinkRow({ onPress, children }: { onPress: () => unknown; children: ReactNode }) {
  return (
    <Tappable label={null} onPress={onPress} style={styles.row}>
      {children}
      <Icon name="chevron-forward" size={18} ink="secondary" />
    </Tappable>
  );
}

export function ListRow({ onPress, ...content }: Content & { onPress?: () => unknown }) {
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  return (
    <LinkRow onPress={onPress}>
      <RowContent {...content} />
    </LinkRow>
  );
}

interface ChoiceProps extends Content {
  role: "radio" | "checkbox" | "switch";
  checked: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

export function ChoiceRow({ role, checked, disabled, onPress, ...content }: ChoiceProps) {
  return (
    <Tappable
      label={null}
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <ToggleMark kind={role} checked={checked} />
    </Tappable>
  );
}

/** A card of rows. */
export function RowGroup({ children }: { children: ReactNode }) {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({
  group: { padding: 0, paddingVertical: space.sm, gap: 0 },
  row: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
});
