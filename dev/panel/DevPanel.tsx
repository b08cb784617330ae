import { useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Segmented } from "@/components/ui/Segmented";
import { Sheet } from "@/components/ui/Sheet";
import { Tappable } from "@/components/ui/Tappable";
import { colors, radii } from "@/lib/design/tokens";
import { Inbox } from "./Inbox";
import { TestLogins } from "./TestLogins";
import { TestPush } from "./TestPush";
import { useDevicePreset } from "./useDevicePreset";

const PAGES = { Logins: TestLogins, Mail: Inbox, Push: TestPush };
type PageName = keyof typeof PAGES;
const OPTIONS = (Object.keys(PAGES) as PageName[]).map((value) => ({ value, label: value }));

export function DevPanel() {
  const [open, setOpen] = useState(false);
  const [pageName, setPageName] = useState<PageName>("Logins");
  const Page = PAGES[pageName];
  useDevicePreset();

  return (
    <>
      <Tappable label="Dev panel" hitSlop={12} onPress={() => setOpen(true)} style={styles.handle}>
        <Icon name="code-slash" size={11} ink="secondary" />
      </Tappable>
      {open && (
        <Sheet title="Dev panel" onClose={() => setOpen(false)}>
          <Segmented options={OPTIONS} value={pageName} onChange={setPageName} />
          <Page onDone={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Narrower than the gutter, so that it covers nothing.
  handle: {
    position: "absolute",
    right: 0,
    top: "45%",
    width: 14,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radii.tile,
    borderBottomLeftRadius: radii.tile,
    backgroundColor: colors.outline,
  },
});
