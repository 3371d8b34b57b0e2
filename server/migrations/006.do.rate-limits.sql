CREATE TABLE rate_limits (
  subject_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  hits INT NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (subject_hash)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
