export function sumAmounts(rows, field = 'amountKrw') {
  return rows.reduce((sumKrw, row) => sumKrw + row[field], 0);
}

function groupRows(rows, getKey) {
  const groups = new Map();
  for (const row of rows) {
    groups.set(getKey(row), [...(groups.get(getKey(row)) ?? []), row]);
  }
  return groups;
}

function findDiscrepancy({ order, payments = [], entries = [], transactions = [] }) {
  const charges = transactions.filter((transaction) => transaction.type === 'charge');
  const chargedKrw = sumAmounts(charges);
  const refundedKrw = sumAmounts(
    transactions.filter((transaction) => transaction.type === 'refund'),
  );
  const chargedPayments = payments.filter((payment) =>
    ['paid', 'refunded'].includes(payment.status),
  );
  const expectedBalanceKrw = ['paid', 'scheduled'].includes(order?.status) ? order.totalKrw : 0;

  if (new Set(charges.map((charge) => charge.orderRef)).size < charges.length) {
    return 'charged more than once';
  }
  if (chargedKrw !== sumAmounts(chargedPayments)) {
    return 'charges differ from the payments table';
  }
  if (refundedKrw !== sumAmounts(payments, 'refundedKrw')) {
    return 'refunds differ from the payments table';
  }
  if (order && order.totalKrw !== order.linesTotalKrw) {
    return 'total differs from the lines';
  }
  if (sumAmounts(entries) !== expectedBalanceKrw) {
    return 'statement differs from the order';
  }
  return chargedKrw - refundedKrw === expectedBalanceKrw ? null : 'balance differs from the order';
}

/** Compares the gateway's ledger with the database and the statements, order by order and to the won. */
export function findLedgerDifferences({ orders, amendments, payments, statementEntries, ledger }) {
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  const orderIdsByAmendmentId = new Map(amendments.map(({ id, orderId }) => [id, orderId]));
  const paymentsByOrderId = groupRows(payments, (payment) => payment.recordId);
  const entriesByOrderId = groupRows(statementEntries, (entry) => entry.orderId);
  const transactionsByOrderId = groupRows(
    ledger,
    ({ orderRef }) => orderIdsByAmendmentId.get(orderRef) ?? orderRef,
  );
  const orderIds = new Set([
    ...ordersById.keys(),
    ...paymentsByOrderId.keys(),
    ...entriesByOrderId.keys(),
    ...transactionsByOrderId.keys(),
  ]);

  return [...orderIds].flatMap((orderId) => {
    const discrepancy = findDiscrepancy({
      order: ordersById.get(orderId),
      payments: paymentsByOrderId.get(orderId),
      entries: entriesByOrderId.get(orderId),
      transactions: transactionsByOrderId.get(orderId),
    });
    return discrepancy ? [{ orderId, discrepancy }] : [];
  });
}
