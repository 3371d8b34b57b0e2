CREATE TABLE refresh_tokens (
  token_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  sign_in_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  parent_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (token_hash),
  KEY by_expiry (expires_at),
  FOREIGN KEY (sign_in_id) REFERENCES sign_ins (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
