export { ScannerScreen as default } from "@/components/door/ScannerScreen";
