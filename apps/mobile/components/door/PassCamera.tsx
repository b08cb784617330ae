import { CameraView } from "expo-camera";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

interface Props {
  torch: boolean;
  /** Called for as long as a code stays in view, several times a second. */
  onSighting: (code: string) => void;
  onFailure: () => void;
}

export function PassCamera({ torch, onSighting, onFailure }: Props) {
  // The web camera keeps the first handler that it is given.
  const latest = useRef(onSighting);
  useEffect(() => {
    latest.current = onSighting;
  });
  return (
    <CameraView
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => latest.current(data)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
