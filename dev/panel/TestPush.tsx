import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow, RowGroup } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/useApp";
import { pushTokens, sendPush } from "../device/fakePush";

export function TestPush({ onDone }: { onDone: () => void }) {
  const account = useAccount();
  if (!account || account.staff) {
    return <EmptyState icon="notifications" title="Not registered" text="Sign in as a guest." />;
  }

  function send() {
    onDone();
    sendPush({ title: "Test push", body: "Sent from the dev panel." });
  }
  return (
    <>
      <RowGroup>
        {[...pushTokens].map((token) => (
          <ListRow key={token} icon="notifications" title="Token" detail={token} />
        ))}
      </RowGroup>
      <Button label="Send a test push" onPress={send} />
    </>
  );
}
