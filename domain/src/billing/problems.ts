export const billingProblems = {
  charge_out_of_range: 'Type an amount from ₹0 to ₹99,99,99,999.99.',
  nothing_to_bill: 'No unbilled milk is left in this period.',
  bill_not_draft: 'Bill {{number}} is no longer a draft.',
  bill_not_final: 'Bill {{number}} is a draft. Delete it instead.',
  bill_empty: 'Bill {{number}} has no entries left. Delete it.',
  net_changed: 'Bill {{number}} has changed and is now {{net}}. Check it, and finalize again.',
  balance_changed:
    "{{name}}'s balance has changed and is now {{balance}}. Nobody was paid. Check the amounts again.",
  milkman_repeated: 'A bulk payment can pay each milkman once.',
  payment_differs:
    'This payment is already recorded with other details. Check the list of payments.',
  payment_stays: 'A payment is not deleted. Void it, with a reason.',
};
