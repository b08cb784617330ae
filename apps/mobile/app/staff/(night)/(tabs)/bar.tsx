export { BarQueueScreen as default } from "@/components/bar/BarQueueScreen";
