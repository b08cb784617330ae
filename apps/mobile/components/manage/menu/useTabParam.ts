import { menuTabSchema, type MenuTab } from "@banquette/domain/model/menuItem";
import { useLocalSearchParams } from "expo-router";

/** The menu's tab is part of the route, so that a reload and an import both come back to it. */
export const useTabParam = (otherwise: MenuTab) =>
  menuTabSchema.catch(otherwise).parse(useLocalSearchParams().tab);
