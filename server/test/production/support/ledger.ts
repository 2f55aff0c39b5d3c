function sumAmounts(rows, field) {
  return rows.reduce((sumKrw, row) => sumKrw + row[field], 0);
}

function groupByOrderRef(rows) {
  const groups = new Map();
  for (const row of rows) {
    groups.set(row.orderRef, [...(groups.get(row.orderRef) ?? []), row]);
  }
  return groups;
}

function findDiscrepancy(order, payments, transactions) {
  const charges = transactions.filter((transaction) => transaction.type === 'charge');
  const refunds = transactions.filter((transaction) => transaction.type === 'refund');
  const chargedKrw = sumAmounts(charges, 'amountKrw');
  const refundedKrw = sumAmounts(refunds, 'amountKrw');
  const chargedPayments = payments.filter((payment) =>
    ['paid', 'refunded'].includes(payment.status),
  );
  const expectedBalanceKrw = ['paid', 'scheduled'].includes(order?.status) ? order.totalKrw : 0;

  if (charges.length > 1) {
    return 'charged more than once';
  }
  if (chargedKrw !== sumAmounts(chargedPayments, 'amountKrw')) {
    return 'charges differ from the payments table';
  }
  if (refundedKrw !== sumAmounts(payments, 'refundedKrw')) {
    return 'refunds differ from the payments table';
  }
  return chargedKrw - refundedKrw === expectedBalanceKrw ? null : 'balance differs from the order';
}

/** Compares the gateway's ledger with the database, order by order and to the won. */
export function findLedgerDifferences({ orders, payments, ledger }) {
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  const paymentsByOrderRef = groupByOrderRef(payments);
  const transactionsByOrderRef = groupByOrderRef(ledger);
  const orderRefs = new Set([
    ...ordersById.keys(),
    ...paymentsByOrderRef.keys(),
    ...transactionsByOrderRef.keys(),
  ]);

  return [...orderRefs].flatMap((orderRef) => {
    const discrepancy = findDiscrepancy(
      ordersById.get(orderRef),
      paymentsByOrderRef.get(orderRef) ?? [],
      transactionsByOrderRef.get(orderRef) ?? [],
    );
    return discrepancy ? [{ orderRef, discrepancy }] : [];
  });
}
