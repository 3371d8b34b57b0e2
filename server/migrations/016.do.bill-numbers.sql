CREATE TABLE bill_numbers (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  year CHAR(7) NOT NULL,
  used INT NOT NULL,
  PRIMARY KEY (business_id, year),
  FOREIGN KEY (business_id) REFERENCES businesses (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
