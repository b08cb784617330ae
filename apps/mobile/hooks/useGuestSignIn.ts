import { emailAddress, newPassword } from "@banquette/domain/account/contact";
import { contactDetails } from "@banquette/domain/account/phone";
import { useState } from "react";
import { z } from "zod";
import { useApp } from "./useApp";
import { useLanguage, useRegion } from "./useFormat";
import { useRequest } from "./useRequest";
import { useZodForm } from "./useZodForm";

type Way = "password" | "code" | "create" | "reset";

const unused = z.string().transform(() => undefined);

/** One form serves every way in, so that what was typed survives a change of mind. */
function credentialsSchema(way: Way, region: string | null) {
  const password = {
    password: z.string().min(1),
    code: unused,
    create: z
      .literal("")
      .transform(() => undefined)
      .or(newPassword),
    reset: newPassword,
  }[way];
  const { displayName, phone } =
    way === "create" ? contactDetails(region).shape : { displayName: unused, phone: unused };
  return z.object({ displayName, phone, email: emailAddress, password });
}
type Credentials = z.output<ReturnType<typeof credentialsSchema>>;

export function useGuestSignIn() {
  const { session } = useApp();
  const language = useLanguage();
  const [way, setWay] = useState<Way>("password");
  const [awaitingCode, setAwaitingCode] = useState<Credentials | null>(null);
  const form = useZodForm(credentialsSchema(way, useRegion()), {
    displayName: "",
    phone: "",
    email: "",
    password: "",
  });

  const sendCode = (email: string) => session.request({ type: "requestCode", email, language });
  const request = useRequest(async (credentials: Credentials) => {
    const { email, password = "" } = credentials;
    if (way === "password") return session.signInWithPassword(email, password);
    const result = await sendCode(email);
    if (result.ok) setAwaitingCode(credentials);
    return result;
  });

  return {
    way,
    control: form.control,
    request,
    awaitingCode,
    submit: form.handleSubmit((credentials) => request.send(credentials)),
    sendCode,
    redeem: (email: string, code: string) =>
      session.request({ ...awaitingCode, type: "redeemCode", email, code, language }),
    changeAddress: () => setAwaitingCode(null),
    switchTo(next: Way) {
      // A mistyped password must not become the new one. Resetting also forgets the fields' order,
      // which decides where an error puts the focus.
      form.reset({ ...form.getValues(), password: "" });
      request.clearError();
      setWay(next);
    },
  };
}

export type GuestSignIn = ReturnType<typeof useGuestSignIn>;
