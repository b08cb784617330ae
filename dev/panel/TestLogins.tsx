import { Callout } from "@/components/ui/Callout";
import { ListRow, RowGroup } from "@/components/ui/ListRow";
import { useApp } from "@/hooks/useApp";
import { useStartOver } from "@/hooks/useGoBack";
import { useRequest } from "@/hooks/useRequest";
import logins from "../logins.json";

type TestLogin = (typeof logins.guests)[number] | (typeof logins.staff)[number];

export function TestLogins({ onDone }: { onDone: () => void }) {
  const { session } = useApp();
  const startOver = useStartOver();
  const request = useRequest(async (account: TestLogin) =>
    "email" in account
      ? session.signInWithPassword(account.email, account.password)
      : session.request({ type: "staff", ...account }),
  );

  async function signIn(account: TestLogin) {
    if (!(await request.send(account))?.ok) return;
    onDone();
    if ("login" in account) startOver("/staff");
  }

  return (
    <>
      <Callout text={request.error} />
      <RowGroup>
        {logins.guests.map((guest) => (
          <ListRow
            key={guest.email}
            icon="person"
            title={guest.email}
            onPress={() => signIn(guest)}
          />
        ))}
        {logins.staff.map((staff) => (
          <ListRow
            key={staff.login}
            icon="id-card"
            tone="neutral"
            title={staff.login}
            onPress={() => signIn(staff)}
          />
        ))}
      </RowGroup>
    </>
  );
}
