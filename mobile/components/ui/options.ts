import type { IconName } from "./Icon";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface OptionProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
