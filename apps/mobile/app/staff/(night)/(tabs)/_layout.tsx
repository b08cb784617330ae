export { StaffTabs as default } from "@/components/staff/StaffTabs";
