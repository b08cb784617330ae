import { start } from "@banquette/mobile/start";
import { deviceServices } from "@/lib/device/services";
import { createBackend } from "@/lib/firebase/backend";
import { connectToEmulators } from "./device/emulators";
import { deviceName, stackHost } from "./device/identity";
import { storageOfDevice } from "./device/storage";
import { demoMedia } from "./media/demoMedia";
import { DevPanel } from "./panel/DevPanel";

const services = deviceServices();

start({
  ...services,
  storage: deviceName ? storageOfDevice(services.storage, deviceName) : services.storage,
  backend: createBackend(connectToEmulators(stackHost, deviceName)),
  media: demoMedia,
  Overlay: DevPanel,
});
