import type { ReactNode } from "react";
import { Column, Row } from "../ui/Layout";
import { useLargeText } from "../ui/useLargeText";

/** Two short fields or tiles side by side, or one under the other with large text. */
export function Pair({ first, second }: { first: ReactNode; second: ReactNode }) {
  const share = useLargeText() ? ({ width: "100%" } as const) : { flex: 1 };
  return (
    <Row wrap gap="md" align="stretch">
      <Column style={share}>{first}</Column>
      <Column style={share}>{second}</Column>
    </Row>
  );
}
