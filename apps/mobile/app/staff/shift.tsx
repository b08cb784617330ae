export { StartShiftScreen as default } from "@/components/staff/StartShiftScreen";
