import { contactDetails } from "@banquette/domain/account/phone";
import type { Profile } from "@banquette/domain/model/profile";
import { useRegion } from "./useFormat";
import { useProfileEdit } from "./useProfile";
import { useZodForm } from "./useZodForm";

export function useContactForm({ displayName, phone }: Profile, onSaved?: () => void) {
  const { control, handleSubmit } = useZodForm(contactDetails(useRegion()), { displayName, phone });
  const request = useProfileEdit();
  const save = handleSubmit(async (details) => {
    if ((await request.send(details))?.ok) onSaved?.();
  });
  return { control, request, save };
}
