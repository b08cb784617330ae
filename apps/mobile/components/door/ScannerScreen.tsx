import { createReadGate } from "@banquette/domain/door/readGate";
import { useRouter } from "expo-router";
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
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Insets } from "../ui/Insets";
import { Column, Row } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";
import { CameraPrompt } from "./CameraPrompt";
import { CodeEntry } from "./CodeEntry";
import { Headcount } from "./Headcount";
import { PassCamera } from "./PassCamera";
import { VerdictCard } from "./VerdictCard";
import { VerdictFlash } from "./VerdictFlash";
import { Viewfinder } from "./Viewfinder";

export function ScannerScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const column = useColumn();
  const door = useDoor();
  const camera = useCamera();
  const [isRead] = useState(createReadGate);
  const [torch, setTorch] = useState(false);
  const [typing, setTyping] = useState(false);
  const { verdict } = door;
  const mustDecide = verdict?.kind === "undecided";
  useStayAwake();

  function check(code: string) {
    setTyping(false);
    void door.scan(code);
  }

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
          <StaffHeader />
          <Headcount />
        </Column>
      </View>
      <Column fill justify="center">
        {camera.state === "ready" || camera.state === "paused" ? (
          <Viewfinder />
        ) : (
          <Insets bottom={0}>
            <ScrollBody>
              <Column gap="lg" style={styles.fallback}>
                {!mustDecide && <CodeEntry onCode={check} />}
                <CameraPrompt state={camera.state} onAsk={camera.ask} />
              </Column>
            </ScrollBody>
          </Insets>
        )}
      </Column>
      {verdict && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.verdictArea}
          contentContainerStyle={[column, styles.verdict]}
        >
          <VerdictCard verdict={verdict} door={door} />
        </ScrollView>
      )}
      <View style={[styles.bar, { paddingBottom: insets.bottom + space.md }]}>
        <Row style={column}>
          <IconButton
            icon="flashlight"
            variant={torch ? "accent" : "plain"}
            label={t(torch ? "door.torchOff" : "door.torchOn")}
            disabled={camera.state !== "ready"}
            onPress={() => setTorch(!torch)}
          />
          <Button
            fill
            variant="secondary"
            label={t("door.guestList")}
            disabled={mustDecide}
            onPress={() => router.push("/staff/guests")}
          />
          <Button
            fill
            variant="secondary"
            label={t("door.typeCode")}
            disabled={mustDecide}
            onPress={() => setTyping(true)}
          />
        </Row>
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
  fallback: { paddingTop: space.md },
  // With large text on a small phone, the card scrolls and the bottom bar stays in reach.
  verdictArea: { flexGrow: 0 },
  verdict: { paddingVertical: space.sm },
});
