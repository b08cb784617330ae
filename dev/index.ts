import { start } from "@banquette/mobile/start";
import { deviceServices } from "@/lib/device/services";
import { createBackend } from "@/lib/firebase/backend";
import { passServerOf } from "@/lib/firebase/client";
import { createMediaStore } from "@/lib/mediaStore";
import { connectToEmulators } from "./device/emulators";
import { linkedServicesOrStandIns } from "./device/expoGo";
import { fakePush } from "./device/fakePush";
import { deviceName, stackHost } from "./device/identity";
import { storageOfDevice } from "./device/storage";
import { demoMedia } from "./media/demoMedia";
import { DevPanel } from "./panel/DevPanel";

const services = deviceServices();
const client = connectToEmulators(stackHost, deviceName);
const uploads = createMediaStore(client.functionsUrl);

start({
  ...services,
  ...linkedServicesOrStandIns(passServerOf(client)),
  storage: deviceName ? storageOfDevice(services.storage, deviceName) : services.storage,
  backend: createBackend(client),
  push: fakePush,
  media: { urlFor: (key) => demoMedia.urlFor(uploads.urlFor(key)) },
  Overlay: DevPanel,
});
