export { ShiftLayout as default } from "@/components/staff/ShiftLayout";
