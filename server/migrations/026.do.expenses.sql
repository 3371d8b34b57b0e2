CREATE TABLE expenses (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  date DATE NOT NULL,
  category VARCHAR(200) NOT NULL,
  amount DECIMAL(11, 2) NOT NULL,
  note VARCHAR(500),
  position BIGINT NOT NULL,
  PRIMARY KEY (business_id, id),
  KEY by_date (business_id, date, position),
  FOREIGN KEY (business_id) REFERENCES businesses (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
