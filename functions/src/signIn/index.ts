import { signInRequestSchema, type SignInResult } from "@banquette/domain/account/signIn";
import type { Dependencies } from "../dependencies";
import { redeemCode } from "./redeemCode";
import { requestCode } from "./requestCode";
import { signInStaff } from "./signInStaff";

export async function handleSignIn(
  dependencies: Dependencies,
  payload: unknown,
  ipAddress?: string,
): Promise<SignInResult> {
  const { data: request } = signInRequestSchema.safeParse(payload);
  switch (request?.type) {
    case "staff":
      return signInStaff(dependencies, request);
    case "requestCode":
      return requestCode(dependencies, request, ipAddress);
    case "redeemCode":
      return redeemCode(dependencies, request);
    case undefined:
      return { ok: false, reason: "invalid_input" };
  }
}
