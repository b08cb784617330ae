import { useEffect, useState } from "react";
import { Callout } from "@/components/ui/Callout";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/useNow";
import { stackHost } from "../device/identity";
import { readInbox, type ReceivedMail } from "../inbox";

const REFRESH_EVERY = 2_000;
const MAILS_SHOWN = 20;

export function Inbox() {
  const now = useNow(REFRESH_EVERY);
  const [mails, setMails] = useState<ReceivedMail[] | null>([]);
  useEffect(() => {
    readInbox(stackHost).then(setMails, () => setMails(null));
  }, [now]);

  if (!mails) return <Callout text="The mail sink does not answer." />;
  if (mails.length === 0)
    return (
      <EmptyState icon="mail" title="No mail yet" text="Whatever the server sends lands here." />
    );
  return mails.slice(0, MAILS_SHOWN).map(({ number, to, subject, text }) => (
    <Card key={number}>
      <Text variant="meta" ink="secondary">
        {to.join(", ")}
      </Text>
      <Text variant="row" selectable>
        {subject}
      </Text>
      <Text ink="copy" selectable>
        {text.trim()}
      </Text>
    </Card>
  ));
}
