CREATE TABLE businesses (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  phone VARCHAR(10) NOT NULL,
  state VARCHAR(200) NOT NULL,
  plan ENUM('basic', 'pro') NOT NULL DEFAULT 'basic',
  upi_id VARCHAR(200),
  bank_account VARCHAR(18),
  ifsc CHAR(11),
  logo_data_uri MEDIUMTEXT,
  logo_stamp BIGINT,
  clr_fat_factor DECIMAL(4, 3) NOT NULL,
  clr_constant DECIMAL(4, 3) NOT NULL,
  next_milkman_code INT NOT NULL DEFAULT 1,
  -- The sync clock. Every write to the business locks this row first.
  last_stamp BIGINT NOT NULL DEFAULT 0,
  PRIMARY KEY (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
