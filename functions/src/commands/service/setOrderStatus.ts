import { setOrderStatus } from "@banquette/domain/service/setOrderStatus";
import { handle } from "../../runner/handler";

export const setOrderStatusHandler = handle(setOrderStatus, {
  read: async (reader, { orderId }) => ({ order: await reader.get("orders", orderId) }),
});
