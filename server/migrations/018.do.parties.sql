CREATE TABLE parties (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  kind ENUM('customer', 'supplier') NOT NULL,
  name VARCHAR(200) NOT NULL,
  phone VARCHAR(10),
  route_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  stop_position BIGINT NOT NULL,
  opening_balance DECIMAL(11, 2) NOT NULL,
  active BOOLEAN NOT NULL,
  deleted_at DATETIME(3),
  stamp BIGINT NOT NULL,
  PRIMARY KEY (business_id, id),
  KEY by_stamp (business_id, stamp),
  FOREIGN KEY (business_id) REFERENCES businesses (id),
  FOREIGN KEY (business_id, route_id) REFERENCES routes (business_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
