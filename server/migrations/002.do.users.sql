CREATE TABLE users (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- Binary, so that an address with an accent is never taken for one without.
  email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL,
  name VARCHAR(200),
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  role ENUM('owner', 'collector', 'accountant', 'sales'),
  last_sync_at DATETIME(3),
  PRIMARY KEY (id),
  UNIQUE KEY by_email (email),
  FOREIGN KEY (business_id) REFERENCES businesses (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
