export { StaffSignInScreen as default } from "@/components/signIn/StaffSignInScreen";
