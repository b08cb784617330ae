export { MyShiftScreen as default } from "@/components/staff/MyShiftScreen";
