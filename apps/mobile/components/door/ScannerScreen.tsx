import { createReadGate } from "@banquette/domain/door/readGate";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCamera } from "@/hooks/useCamera";
import { useColumn } from "@/hooks/useColumn";
import { useDoor } from "@/hooks/useDoor";
import { useStayAwake } from "@/hooks/useStayAwake";
import { black, space } from "@/lib/design/tokens";
import { StaffHeader } from "../staff/StaffHeader";
import { Insets } from "../ui/Insets";
import { Column } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";
import { useShortScreen } from "../ui/useShortScreen";
import { CameraPrompt } from "./CameraPrompt";
import { CodeEntry } from "./CodeEntry";
import { Headcount } from "./Headcount";
import { PassCamera } from "./PassCamera";
import { ScannerTools } from "./ScannerTools";
import { VerdictCard } from "./VerdictCard";
import { VerdictFlash } from "./VerdictFlash";
import { Viewfinder } from "./Viewfinder";

export function ScannerScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const column = useColumn();
  const door = useDoor();
  const camera = useCamera();
  const [isRead] = useState(createReadGate);
  const [torch, setTorch] = useState(false);
  const [typing, setTyping] = useState(false);
  const { verdict } = door;
  const mustDecide = verdict?.kind === "undecided";
  // On a short screen, the header gives up a row so that a verdict leaves room to aim.
  const isCrowded = useShortScreen() && verdict !== null;
  const cameraProblem = camera.state === "ready" || camera.state === "paused" ? null : camera.state;
  const asksFirst = cameraProblem === "unasked" && !verdict;
  useStayAwake();

  function check(code: string) {
    setTyping(false);
    void door.scan(code);
  }

  const card = verdict && <VerdictCard verdict={verdict} door={door} />;
  const prompt = cameraProblem && <CameraPrompt state={cameraProblem} onAsk={camera.ask} />;

  return (
    <Screen title={t("staff.tabs.scanner")}>
      {camera.state === "ready" && (
        <PassCamera
          torch={torch}
          onSighting={(code) => isRead(code, performance.now(), door.isOccupied()) && check(code)}
          onFailure={camera.fail}
        />
      )}
      <View style={[styles.bar, { paddingTop: insets.top + space.md }]}>
        <Column gap="sm" style={column}>
          <StaffHeader>{isCrowded && <Headcount stacked />}</StaffHeader>
          {!isCrowded && <Headcount />}
        </Column>
      </View>

      {cameraProblem ? (
        <Insets bottom={0}>
          <ScrollBody>
            <Column gap="md" style={styles.fallback}>
              {asksFirst && prompt}
              {!mustDecide && <CodeEntry onCode={check} />}
              {card}
              {!asksFirst && prompt}
            </Column>
          </ScrollBody>
        </Insets>
      ) : (
        <>
          <Column fill justify="center" style={styles.cameraArea}>
            {!mustDecide && <Viewfinder />}
          </Column>
          {card && (
            <ScrollView style={styles.verdictArea} contentContainerStyle={[column, styles.verdict]}>
              {card}
            </ScrollView>
          )}
        </>
      )}

      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {!mustDecide && (
          <View style={[column, styles.tools]}>
            <ScannerTools
              hasCamera={!cameraProblem}
              torch={torch}
              onTorch={setTorch}
              onType={() => setTyping(true)}
            />
          </View>
        )}
      </View>

      {verdict && <VerdictFlash key={verdict.turn} verdict={verdict} />}
      {typing && (
        <Sheet title={t("door.typeCode")} onClose={() => setTyping(false)}>
          <CodeEntry autoFocus onCode={check} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.md, backgroundColor: black(65) },
  tools: { paddingBottom: space.md },
  cameraArea: { overflow: "hidden" },
  fallback: { paddingTop: space.md },
  // With large text on a small phone, the card scrolls and the bottom bar stays in reach.
  verdictArea: { flexGrow: 0 },
  verdict: { paddingBottom: space.sm },
});
