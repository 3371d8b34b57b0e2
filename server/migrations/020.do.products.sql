CREATE TABLE products (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  unit ENUM('L', 'kg', 'pc') NOT NULL,
  price DECIMAL(8, 2) NOT NULL,
  stock DECIMAL(15, 3) NOT NULL,
  active BOOLEAN NOT NULL,
  has_history BOOLEAN NOT NULL DEFAULT FALSE,
  deleted_at DATETIME(3),
  stamp BIGINT NOT NULL,
  PRIMARY KEY (business_id, id),
  KEY by_stamp (business_id, stamp),
  FOREIGN KEY (business_id) REFERENCES businesses (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
