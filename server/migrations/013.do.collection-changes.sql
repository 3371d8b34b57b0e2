CREATE TABLE collection_changes (
  position BIGINT NOT NULL AUTO_INCREMENT,
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  collection_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  action ENUM('corrected', 'rerated', 'deleted', 'restored') NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  changed_at DATETIME(3) NOT NULL,
  before_json TEXT NOT NULL,
  after_json TEXT NOT NULL,
  PRIMARY KEY (position),
  FOREIGN KEY (business_id, collection_id) REFERENCES collections (business_id, id),
  FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
