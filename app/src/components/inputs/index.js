// Apart from ../common, so that a screen with no form does not load the form library.
export { ChoiceField } from './ChoiceField';
export { DateField, TimeField } from './DateTimeFields';
export { bindToForm, Field } from './Field';
export { FormSheet } from './FormSheet';
export { SearchField } from './SearchField';
export { TextField } from './TextField';
export { ToggleRow } from './ToggleRow';
