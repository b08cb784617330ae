import { useState, type ComponentProps } from "react";
import { DiscardSheet } from "./DiscardSheet";
import { LeaveGuard } from "./LeaveGuard";
import { Sheet } from "./Sheet";

/** A sheet that asks before its changes are lost: by closing it, by Back or by a reload. */
export function FormSheet({
  dirty,
  onClose,
  children,
  ...props
}: ComponentProps<typeof Sheet> & { dirty: boolean; onClose: () => void }) {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet onClose={dirty ? () => setAsking(true) : onClose} {...props}>
      {children}
      {asking && <DiscardSheet onDiscard={onClose} onKeep={() => setAsking(false)} />}
      <LeaveGuard dirty={dirty} onDiscard={onClose} />
    </Sheet>
  );
}
