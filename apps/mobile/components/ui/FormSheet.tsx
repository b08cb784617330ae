import { useState, type ComponentProps } from "react";
import { DiscardSheet } from "./DiscardSheet";
import { Sheet } from "./Sheet";

/** A sheet that asks before it closes on changes. */
export function FormSheet({
  dirty,
  onClose,
  children,
  ...props
}: ComponentProps<typeof Sheet> & { dirty: boolean }) {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet onClose={dirty ? () => setAsking(true) : onClose} {...props}>
      {children}
      {asking && <DiscardSheet onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Sheet>
  );
}
