export { WalkInScreen as default } from "@/components/walkIn/WalkInScreen";
