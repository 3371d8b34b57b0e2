CREATE TABLE milkmen (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  code INT NOT NULL,
  name VARCHAR(200) NOT NULL,
  phone VARCHAR(10),
  address VARCHAR(500),
  bank_account VARCHAR(18),
  ifsc CHAR(11),
  active BOOLEAN NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  deleted_at DATETIME(3),
  stamp BIGINT NOT NULL,
  PRIMARY KEY (business_id, id),
  UNIQUE KEY by_code (business_id, code),
  KEY by_stamp (business_id, stamp),
  FOREIGN KEY (business_id) REFERENCES businesses (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
