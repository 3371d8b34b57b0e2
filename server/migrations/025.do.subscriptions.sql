CREATE TABLE subscriptions (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  customer_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  product_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  qty DECIMAL(8, 3) NOT NULL,
  frequency ENUM('daily', 'alternate') NOT NULL,
  start_date DATE NOT NULL,
  paused BOOLEAN NOT NULL,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES parties (business_id, id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
