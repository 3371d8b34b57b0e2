CREATE TABLE processing_batches (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  date DATE NOT NULL,
  milk_in_l DECIMAL(8, 3) NOT NULL,
  outputs_json TEXT NOT NULL,
  position BIGINT NOT NULL,
  PRIMARY KEY (business_id, id),
  KEY by_date (business_id, date, position),
  FOREIGN KEY (business_id) REFERENCES businesses (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
