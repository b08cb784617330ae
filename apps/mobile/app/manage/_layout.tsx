export { ManageLayout as default } from "@/components/manage/ManageLayout";
