import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import { start } from "@banquette/mobile/start";
import { deviceServices } from "@/lib/device/services";
import { createBackend } from "@/lib/firebase/backend";
import { passServerOf } from "@/lib/firebase/passServer";
import { createMediaStore } from "@/lib/mediaStore";
import { PORTS, PROJECT_ID } from "./addresses";
import { connectToEmulators } from "./device/emulators";
import { linkedServicesOrStandIns } from "./device/expoGo";
import { fakePush } from "./device/fakePush";
import { deviceName, stackHost } from "./device/identity";
import { storageOfDevice } from "./device/storage";
import { demoMedia } from "./media/demoMedia";
import { DevPanel } from "./panel/DevPanel";

const services = deviceServices();
const client = connectToEmulators(stackHost, deviceName);
const functionsUrl = `http://${stackHost}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
const uploads = createMediaStore(functionsUrl);

start({
  ...services,
  ...linkedServicesOrStandIns(passServerOf(client, functionsUrl)),
  storage: deviceName ? storageOfDevice(services.storage, deviceName) : services.storage,
  backend: createBackend(client),
  push: fakePush,
  media: { urlFor: (key) => demoMedia.urlFor(uploads.urlFor(key)) },
  Overlay: DevPanel,
});
