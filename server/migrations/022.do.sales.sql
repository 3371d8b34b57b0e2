CREATE TABLE sales (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  date DATE NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  party_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  mode ENUM('cash', 'upi', 'card', 'credit') NOT NULL,
  lines_json TEXT NOT NULL,
  total DECIMAL(15, 2) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  deleted_at DATETIME(3),
  stamp BIGINT NOT NULL,
  PRIMARY KEY (business_id, date, id),
  UNIQUE KEY by_id (business_id, id),
  KEY by_stamp (business_id, stamp, date),
  KEY by_party (business_id, party_id, mode, deleted_at, total),
  FOREIGN KEY (business_id) REFERENCES businesses (id),
  FOREIGN KEY (business_id, party_id) REFERENCES parties (business_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
