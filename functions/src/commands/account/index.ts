import { deleteAccountHandler } from "./deleteAccount";

export const accountHandlers = [deleteAccountHandler];
