import type { ReactNode } from "react";
import { Column } from "./Layout";
import { Text } from "./Text";

export function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text role="heading" aria-level={2} variant="label" ink="secondary">
        {label}
      </Text>
      {children}
    </Column>
  );
}
