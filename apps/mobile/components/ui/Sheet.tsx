import { omit } from "es-toolkit/object/omit";
import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { Modal, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { moveFocusInto } from "@/lib/device/focus";
import { AppFrame } from "./AppFrame";
import { SheetPanel, type SheetProps } from "./SheetPanel";

type Covers = Record<string, SheetProps>;
const CoversContext = createContext<Dispatch<SetStateAction<Covers>> | null>(null);

/**
 * Open for as long as it is rendered. A sheet inside another takes its place in the same modal,
 * since iOS can leave the screen frozen when two stacked modals close together.
 */
export function Sheet(props: SheetProps) {
  const id = useId();
  const setCovers = use(CoversContext);
  useLayoutEffect(
    () => setCovers?.((covers) => ({ ...covers, [id]: props })),
    [setCovers, id, props],
  );
  useLayoutEffect(() => () => setCovers?.((covers) => omit(covers, [id])), [setCovers, id]);
  return setCovers ? null : <SheetModal first={props} />;
}

/** One modal for sheets that replace each other, since iOS can drop one that opens as another closes. */
export const SheetSequence = (props: { children: ReactNode }) => <SheetModal {...props} />;

function SheetModal({ first, children }: { first?: SheetProps; children?: ReactNode }) {
  const [covers, setCovers] = useState<Covers>({});
  const sheets = Object.entries(first ? { first, ...covers } : covers);
  const [topId, top] = sheets.at(-1) ?? [];

  // A modal takes the focus as it opens, but not when its sheet changes.
  const hasOpened = useRef(false);
  const topView = useRef<View>(null);
  useEffect(() => {
    if (hasOpened.current && topView.current) moveFocusInto(topView.current);
  }, [topId]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={top?.title}
      onShow={() => (hasOpened.current = true)}
      onRequestClose={() => top?.onClose?.()}
    >
      <SafeAreaProvider>
        <AppFrame>
          <CoversContext value={setCovers}>
            {children}
            {sheets.map(([id, sheet]) => (
              <View
                key={id}
                ref={id === topId ? topView : null}
                collapsable={false}
                style={{ flex: 1, display: id === topId ? "flex" : "none" }}
              >
                <SheetPanel {...sheet} />
              </View>
            ))}
          </CoversContext>
        </AppFrame>
      </SafeAreaProvider>
    </Modal>
  );
}
