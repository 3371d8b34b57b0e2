CREATE TABLE payments (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  party_type ENUM('milkman', 'supplier', 'customer') NOT NULL,
  -- Exactly one of these two is set.
  milkman_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  party_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  amount DECIMAL(11, 2) NOT NULL,
  mode ENUM('cash', 'upi', 'bank', 'card') NOT NULL,
  date DATE NOT NULL,
  batch_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  note VARCHAR(500),
  voided BOOLEAN NOT NULL DEFAULT FALSE,
  void_reason VARCHAR(500),
  position BIGINT NOT NULL,
  PRIMARY KEY (business_id, id),
  KEY by_date (business_id, party_type, date, position),
  KEY by_milkman (business_id, milkman_id, voided, date, amount),
  KEY by_party (business_id, party_id, voided, amount),
  FOREIGN KEY (business_id, milkman_id) REFERENCES milkmen (business_id, id),
  FOREIGN KEY (business_id, party_id) REFERENCES parties (business_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
