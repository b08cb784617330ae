export { StaffHome as default } from "@/components/staff/StaffHome";
