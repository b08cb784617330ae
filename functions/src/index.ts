export * from "./endpoints/account";
export * from "./endpoints/command";
export * from "./endpoints/media";
export * from "./endpoints/notices";
export * from "./endpoints/signIn";
export * from "./endpoints/wallet";
