CREATE TABLE purchases (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  date DATE NOT NULL,
  party_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  mode ENUM('cash', 'upi', 'card', 'credit') NOT NULL,
  lines_json TEXT NOT NULL,
  total DECIMAL(15, 2) NOT NULL,
  position BIGINT NOT NULL,
  PRIMARY KEY (business_id, id),
  KEY by_date (business_id, date, position),
  KEY by_party (business_id, party_id, mode, total),
  FOREIGN KEY (business_id) REFERENCES businesses (id),
  FOREIGN KEY (business_id, party_id) REFERENCES parties (business_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
