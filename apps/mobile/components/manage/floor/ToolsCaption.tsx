import { StyleSheet } from "react-native";
import { sizes } from "@/lib/design/tokens";
import { Column } from "../../ui/Layout";
import { Text, type Ink } from "../../ui/Text";

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

interface Props {
  title: string;
  detail: string;
  ink?: Ink;
}

/** Always the same height, so that picking up a piece swaps the tools without resizing the plan. */
export function ToolsCaption({ title, detail, ink = "secondary" }: Props) {
  return (
    <Column justify="center" style={styles.caption}>
      <Text role="heading" aria-level={2} variant="section" {...ONE_LINE}>
        {title}
      </Text>
      <Text variant="meta" ink={ink} {...ONE_LINE}>
        {detail}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: sizes.control },
});
