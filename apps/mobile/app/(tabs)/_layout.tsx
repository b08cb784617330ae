export { GuestTabs as default } from "@/components/shell/GuestTabs";
