import { chargeShortfallHandler } from "./chargeShortfall";
import { compBillHandler } from "./compBill";
import { keepDepositHandler } from "./keepDeposit";
import { recordDepositHandler } from "./recordDeposit";
import { recordRefundHandler } from "./recordRefund";
import { reversePaymentHandler } from "./reversePayment";
import { voidOrderHandler } from "./voidOrder";
import { waiveShortfallHandler } from "./waiveShortfall";

export const tillHandlers = [
  chargeShortfallHandler,
  compBillHandler,
  keepDepositHandler,
  recordDepositHandler,
  recordRefundHandler,
  reversePaymentHandler,
  voidOrderHandler,
  waiveShortfallHandler,
];
