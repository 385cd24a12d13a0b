export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, where there is room for one. */
  detail?: string;
}
