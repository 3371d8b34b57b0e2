export interface PaperFact {
  label: string;
  value: string;
  isMain?: boolean;
}

export interface PaperTable {
  caption?: string;
  headings: string[];
  rows: string[][];
  totals?: string[];
}

/** Anything that is printed, as plain text. The A4 page and the thermal slip both draw this. */
export interface Paper {
  title: string;
  /** Such as "Cancelled". */
  mark?: string;
  facts: PaperFact[];
  tables: PaperTable[];
  sums: PaperFact[];
  notes?: string[];
  signatures?: string[];
}

export interface Letterhead {
  name: string;
  phone: string;
  /** A data URI. */
  logo?: string;
}
