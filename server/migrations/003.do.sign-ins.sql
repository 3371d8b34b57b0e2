CREATE TABLE sign_ins (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  last_used_token_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (id),
  KEY by_expiry (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
