export { MenuEditorScreen as default } from "@/components/manage/menu/MenuEditorScreen";
