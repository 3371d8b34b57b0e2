ALTER TABLE collections
  ADD KEY by_bill (business_id, bill_id, date),
  ADD FOREIGN KEY (business_id, bill_id) REFERENCES bills (business_id, id);
