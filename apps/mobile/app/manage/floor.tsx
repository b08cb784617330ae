export { PlanEditorScreen as default } from "@/components/manage/floor/PlanEditorScreen";
