import { createContext, use } from "react";
import { HOUSE_BRAND, themeOf } from "@/lib/design/theme";

export const ThemeContext = createContext(themeOf(HOUSE_BRAND));

export const useTheme = () => use(ThemeContext);
