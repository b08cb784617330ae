import { deferred } from "@/components/shell/deferred";

export default deferred(({ TablePanelScreen, WithBill }) => <WithBill screen={TablePanelScreen} />);
