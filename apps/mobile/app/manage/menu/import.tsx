export { MenuImportScreen as default } from "@/components/manage/menu/MenuImportScreen";
