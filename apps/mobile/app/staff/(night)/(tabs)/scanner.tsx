import { deferred } from "@/components/shell/deferred";

export default deferred(({ ScannerScreen }) => <ScannerScreen />);
