export { MyBookingsScreen as default } from "@/components/booking/MyBookingsScreen";
