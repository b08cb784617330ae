export { GuestListScreen as default } from "@/components/door/GuestListScreen";
