CREATE TABLE charts (
  business_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  milk_type ENUM('cow', 'buffalo', 'mixed', 'any') NOT NULL,
  mode ENUM('fat_snf', 'fat_clr', 'formula') NOT NULL,
  between_steps ENUM('exact', 'lower', 'nearest') NOT NULL,
  is_default BOOLEAN NOT NULL,
  start_date DATE,
  start_shift ENUM('AM', 'PM'),
  base_rate DECIMAL(7, 4),
  fat_factor DECIMAL(7, 4),
  snf_factor DECIMAL(7, 4),
  -- The steps and cells, which are only ever read and written whole.
  grid_json MEDIUMTEXT NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  deleted_at DATETIME(3),
  stamp BIGINT NOT NULL,
  PRIMARY KEY (business_id, id),
  KEY by_stamp (business_id, stamp),
  FOREIGN KEY (business_id) REFERENCES businesses (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_general_ci;
