import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "@/lib/design/tokens";
import { Icon, type IconName } from "./Icon";
import { Insets } from "./Insets";
import { Column } from "./Layout";
import { TabBar, tabBarLift } from "./TabBar";

interface Tab {
  route: string;
  title: string;
  icon: IconName;
  /** A tab that is not offered cannot be reached by its address either. */
  offered?: boolean;
}

/** When `sceneKey` changes, every tab's screen starts afresh. */
export function FloatingTabs({ tabs, sceneKey }: { tabs: Tab[]; sceneKey: string }) {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Scene key={sceneKey}>{children}</Scene>}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ route, title, icon, offered = true }) => (
        <Tabs.Protected key={route} guard={offered}>
          <Tabs.Screen
            name={route}
            options={{
              title,
              tabBarIcon: ({ focused, size }) => (
                <Icon name={icon} size={size} ink={focused ? "text" : "secondary"} />
              ),
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

function Scene({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  // In a browser, the keyboard would otherwise reach the tabs that lie underneath.
  const display = useIsFocused() ? "flex" : "none";
  return (
    <Column fill style={{ display }}>
      <Insets bottom={tabBarLift(bottom) + sizes.tabBar}>{children}</Insets>
    </Column>
  );
}
