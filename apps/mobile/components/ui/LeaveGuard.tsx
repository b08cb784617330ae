import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { useHeldBack } from "@/hooks/useHeldBack";
import { askBeforeClosing } from "@/lib/device/closing";
import { DiscardSheet } from "./DiscardSheet";

const OuterGuard = createContext<((dirty: boolean) => void) | null>(null);

interface Props {
  dirty: boolean;
  onDiscard?: () => void;
  /** For a step inside the screen, which Back undoes with no question. */
  onBack?: () => void;
  /** A guard among these leaves the asking to this one, so that the question comes once. */
  children?: ReactNode;
}

/** Asks before its screen is left with changes. */
export function LeaveGuard({ dirty, onDiscard, onBack, children }: Props) {
  const tellOuter = use(OuterGuard);
  const [dirtyInside, setDirtyInside] = useState(false);
  const [attempt, setAttempt] = useState<{ leave: () => void } | null>(null);
  const changed = dirty || dirtyInside;
  const holds = changed && !tellOuter;

  useEffect(() => {
    tellOuter?.(changed);
    return () => tellOuter?.(false);
  }, [tellOuter, changed]);
  useHeldBack(holds, onBack ?? ((leave) => setAttempt({ leave })));
  useEffect(() => (holds ? askBeforeClosing() : undefined), [holds]);

  function discard() {
    attempt?.leave();
    onDiscard?.();
  }

  return (
    <OuterGuard value={setDirtyInside}>
      {children}
      {attempt && <DiscardSheet onDiscard={discard} onKeep={() => setAttempt(null)} />}
    </OuterGuard>
  );
}
