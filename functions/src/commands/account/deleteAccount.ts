import { deleteAccount } from "@banquette/domain/account/deleteAccount";
import { eraseGuest } from "../../account/eraseGuest";
import { readBookings } from "../../account/readBookings";
import { handle } from "../../runner/handler";

export const deleteAccountHandler = handle(deleteAccount, {
  // No bill may open, and no table be booked, between the read and the commit.
  transactional: true,
  read: (reader, _, { caller, now }) => readBookings(reader, caller.uid, now),
  // So that the guest's answer means "erased". If this is cut short, the profile's trigger finishes.
  afterwards: (dependencies, _, caller) => eraseGuest(dependencies, caller.uid),
});
