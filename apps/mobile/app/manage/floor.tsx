import { deferred } from "@/components/shell/deferred";

export default deferred(({ PlanEditorScreen }) => <PlanEditorScreen />);
