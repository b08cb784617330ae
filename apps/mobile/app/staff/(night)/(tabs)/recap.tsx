export { RecapScreen as default } from "@/components/recap/RecapScreen";
