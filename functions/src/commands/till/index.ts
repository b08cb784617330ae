import { chargeShortfallHandler } from "./chargeShortfall";
import { compBillHandler } from "./compBill";
import { keepDepositHandler } from "./keepDeposit";
import { recordDepositHandler } from "./recordDeposit";
import { recordRefundHandler } from "./recordRefund";
import { reverseCompHandler } from "./reverseComp";
import { reversePaymentHandler } from "./reversePayment";
import { voidOrderHandler } from "./voidOrder";
import { waiveShortfallHandler } from "./waiveShortfall";

export const tillHandlers = [
  chargeShortfallHandler,
  compBillHandler,
  keepDepositHandler,
  recordDepositHandler,
  recordRefundHandler,
  reverseCompHandler,
  reversePaymentHandler,
  voidOrderHandler,
  waiveShortfallHandler,
];
