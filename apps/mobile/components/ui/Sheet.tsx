import { omit } from "es-toolkit/object/omit";
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type SetStateAction,
} from "react";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppFrame } from "./AppFrame";
import { Column } from "./Layout";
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
  return setCovers ? null : <SheetModal {...props} />;
}

function SheetModal(props: SheetProps) {
  const [covers, setCovers] = useState<Covers>({});
  const top = Object.values(covers).at(-1) ?? props;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={top.title}
      onRequestClose={() => top.onClose?.()}
    >
      <SafeAreaProvider>
        <AppFrame>
          <CoversContext value={setCovers}>
            {Object.entries({ first: props, ...covers }).map(([id, sheet]) => (
              <Column key={id} fill style={{ display: sheet === top ? "flex" : "none" }}>
                <SheetPanel {...sheet} />
              </Column>
            ))}
          </CoversContext>
        </AppFrame>
      </SafeAreaProvider>
    </Modal>
  );
}
