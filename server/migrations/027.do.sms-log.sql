CREATE TABLE sms_log (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  party_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  due_amount DECIMAL(11, 2) NOT NULL,
  status ENUM('queued', 'sent', 'failed') NOT NULL,
  failure ENUM('sms_not_set_up', 'sms_refused'),
  sent_at DATETIME(3) NOT NULL,
  position BIGINT NOT NULL,
  PRIMARY KEY (business_id, id),
  KEY by_party (business_id, party_id, position),
  FOREIGN KEY (business_id, party_id) REFERENCES parties (business_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
