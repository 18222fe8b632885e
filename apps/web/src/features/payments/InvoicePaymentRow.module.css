.amount {
  display: grid;
  min-width: 7.5rem;
}

.amountField {
  max-width: 26rem;
}
