import type { toCsv } from "@banquette/domain/csv";
import { paymentMethodSchema } from "@banquette/domain/model/payment";
import type { NightReport } from "@banquette/domain/report/nightReport";
import { amountDue } from "@banquette/domain/service/ledger";
import { differenceIn, expectedIn } from "@banquette/domain/shift/drawer";
import type { TFunction } from "i18next";
import { isReason, type en } from "./i18n/en";
import type { timeFormat } from "./i18n/format";

type Rows = Parameters<typeof toCsv>[0];

const amounts = (...all: number[]) => all.map((cents) => ({ cents }));

/** The night report as one sheet: a titled block for each part of the screen. */
export function reportRows(
  report: NightReport,
  t: TFunction,
  time: ReturnType<typeof timeFormat>,
): Rows {
  const { event, totals } = report;
  const block = (title: string, columns: (keyof typeof en.report.column)[], rows: Rows) => [
    [],
    [title],
    columns.map((column) => t(`report.column.${column}`)),
    ...rows,
  ];
  const lines = (side: "charged" | "settled" | "tips") =>
    totals[side].map(({ id, cents }) => [t(`report.line.${id}`), { cents }]);

  const tables = report.tables.map((booking) => [
    booking.tableLabel,
    booking.guestName,
    t(`bookings.status.${booking.status}`),
    booking.partySize,
    booking.entriesCount,
    ...amounts(booking.minSpendCents, booking.spendCents, booking.paidCents, amountDue(booking)),
  ]);
  const corrections = report.corrections.map(
    ({ createdAt, kind, tableLabel, amountCents, nickname, reason }) => [
      time.time(createdAt),
      t(`report.correction.${kind}`),
      tableLabel,
      { cents: amountCents },
      nickname,
      reason,
    ],
  );
  const conflicts = report.conflicts.map(
    ({ createdAt, tableLabel, nickname, reason, settledAt }) => [
      time.time(createdAt),
      tableLabel ?? "",
      nickname,
      isReason(reason) ? t(`refusal.${reason}`) : reason,
      t(settledAt ? "report.settledConflict" : "report.openConflict"),
    ],
  );
  const cashUps = report.drawers.flatMap(({ nickname, cashUps }) =>
    cashUps.flatMap((cashUp) =>
      paymentMethodSchema.options.map((method) => {
        const tally = cashUp[method];
        return [
          nickname,
          t(`checkout.plain.${method}`),
          ...amounts(tally.floatCents, expectedIn(tally), tally.countedCents, differenceIn(tally)),
        ];
      }),
    ),
  );

  return [
    [t("report.title"), event.title, time.longDay(event.startsAt)],
    report.provisional ? [t("report.provisional")] : [],
    [t("report.column.booked"), report.booked],
    [t("report.column.entered"), report.entered],
    [t("report.noShows"), report.noShows],
    ...lines("charged"),
    [t("report.net"), { cents: totals.netCents }],
    ...lines("settled"),
    ...lines("tips"),
    ...block(
      t("report.byHour"),
      ["time", "entered", "amount"],
      report.hours.map((hour) => [
        time.time(hour.startsAt),
        hour.arrivals,
        { cents: hour.salesCents },
      ]),
    ),
    ...block(
      t("report.topItems"),
      ["item", "quantity", "amount"],
      report.items.map((item) => [item.name, item.qty, { cents: item.totalCents }]),
    ),
    ...block(
      t("report.tables"),
      ["table", "guest", "status", "booked", "entered", "minimum", "spend", "paid", "due"],
      tables,
    ),
    ...block(
      t("report.corrections"),
      ["time", "kind", "table", "amount", "staff", "reason"],
      corrections,
    ),
    ...block(t("report.conflicts"), ["time", "table", "staff", "reason", "status"], conflicts),
    ...block(
      t("report.cashUps"),
      ["staff", "method", "float", "expected", "counted", "difference"],
      cashUps,
    ),
  ];
}
