import type { Notice } from "@banquette/domain/model/notice";
import { useTranslation } from "react-i18next";
import { ownNotices } from "@/lib/firebase/queries/notices";
import { useAccount, useApp } from "./useApp";
import { useLive } from "./useLive";

/** The guest's notices from every venue, newest first. */
export function useNotices() {
  const { t } = useTranslation();
  const { services, toast } = useApp();
  const account = useAccount();
  const notices = useLive(account && ownNotices(account.identity.userId));

  return {
    ...notices,
    unread: notices.data?.filter(({ readAt }) => readAt === null) ?? [],
    markRead({ id, readAt }: Notice) {
      if (readAt !== null) return;
      services.backend.markNoticeRead(id).catch(() => toast.show("bad", t("notices.notMarked")));
    },
  };
}
