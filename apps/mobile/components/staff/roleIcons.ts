import type { StaffRole } from "@banquette/domain/model/profile";
import type { IconName } from "../ui/Icon";

export const ROLE_ICONS: Record<StaffRole, IconName> = {
  door: "scan",
  waiter: "walk",
  bar: "wine",
  manager: "key",
};
