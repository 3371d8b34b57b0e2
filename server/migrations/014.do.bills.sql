CREATE TABLE bills (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- Shared by the bills that were generated together.
  run_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  number VARCHAR(20) NOT NULL,
  milkman_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  from_date DATE NOT NULL,
  to_date DATE NOT NULL,
  layout INT NOT NULL,
  head_load DECIMAL(11, 2) NOT NULL,
  other_charges DECIMAL(11, 2) NOT NULL,
  status ENUM('draft', 'final', 'cancelled') NOT NULL DEFAULT 'draft',
  -- These four are fixed at finalizing. Until then, a draft follows its entries.
  total_qty DECIMAL(14, 2),
  gross DECIMAL(14, 2),
  net DECIMAL(14, 2),
  lines_json LONGTEXT,
  PRIMARY KEY (business_id, id),
  UNIQUE KEY by_number (business_id, number),
  UNIQUE KEY by_run (business_id, run_id, milkman_id),
  KEY by_date (business_id, to_date DESC, number),
  KEY by_status (business_id, status, to_date DESC, number),
  KEY by_milkman (business_id, milkman_id, status, to_date, net),
  FOREIGN KEY (business_id, milkman_id) REFERENCES milkmen (business_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
