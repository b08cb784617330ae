import { acknowledgeCallHandler } from "./acknowledgeCall";
import { callWaiterHandler } from "./callWaiter";
import { placeOrderHandler } from "./placeOrder";
import { recordPaymentHandler } from "./recordPayment";
import { setItemAvailabilityHandler } from "./setItemAvailability";
import { setItemPriceHandler } from "./setItemPrice";
import { setOrderStatusHandler } from "./setOrderStatus";

export const serviceHandlers = [
  acknowledgeCallHandler,
  callWaiterHandler,
  placeOrderHandler,
  recordPaymentHandler,
  setItemAvailabilityHandler,
  setItemPriceHandler,
  setOrderStatusHandler,
];
