import type { Language } from "@banquette/domain/language";
import type { Backend } from "@/lib/backend";
import type { Account } from "./account";

/**
 * Tells the profile this device's language, for emails and passes: once per launch, sign-in or
 * switch. A change to the profile is never answered, or two phones would take turns for ever.
 */
export function createProfileLanguage(backend: Pick<Backend, "editProfile">) {
  let latest: { account: Account | null; language: Language } | undefined;
  let stopWaiting = () => {};
  let writing = 0;

  return function share(account: Account | null, language: Language) {
    if (latest?.account === account && latest.language === language) return;
    latest = { account, language };
    stopWaiting();
    if (!account) return;

    const writeOnceLive = () => {
      const { docs, status } = account.profile.getState();
      if (status !== "live" || !docs?.[0]) return;
      stopWaiting();
      // A write that is still on its way may not show in the profile yet.
      if (docs[0].language === language && writing === 0) return;
      writing++;
      void backend
        .editProfile(account.identity.userId, { language })
        // The next launch tries again.
        .catch(() => {})
        .finally(() => writing--);
    };
    stopWaiting = account.profile.subscribe(writeOnceLive);
    writeOnceLive();
  };
}
