import { acknowledgeCallHandler } from "./acknowledgeCall";
import { callWaiterHandler } from "./callWaiter";
import { placeOrderHandler } from "./placeOrder";
import { recordPaymentHandler } from "./recordPayment";
import { setOrderStatusHandler } from "./setOrderStatus";

export const serviceHandlers = [
  acknowledgeCallHandler,
  callWaiterHandler,
  placeOrderHandler,
  recordPaymentHandler,
  setOrderStatusHandler,
];
