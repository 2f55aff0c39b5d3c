export interface ChoiceOption {
  value: string;
  label: string;
}

/** The props of a control that picks one of several options. */
export interface ChoiceProps {
  label: string;
  value: string;
  options: ChoiceOption[];
  onChange: (value: string) => void;
}
