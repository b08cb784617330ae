import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Column } from "./Layout";

const ROOM_FOR_TWO = 840;

/** Side by side on a laptop, and one under the other on a phone. For a `wide` screen. */
export function Panes({ first, second }: { first: ReactNode; second: ReactNode }) {
  const beside = useWindowDimensions().width >= ROOM_FOR_TWO;
  return (
    <Column
      style={{ flexDirection: beside ? "row" : "column" }}
      gap={beside ? "xxl" : "gutter"}
      align={beside ? "flex-start" : "stretch"}
    >
      <Column gap="gutter" fill={beside}>
        {first}
      </Column>
      <Column gap="gutter" fill={beside}>
        {second}
      </Column>
    </Column>
  );
}
