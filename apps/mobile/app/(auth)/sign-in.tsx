export { GuestSignInScreen as default } from "@/components/signIn/GuestSignInScreen";
