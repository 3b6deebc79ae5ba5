export { FormCheckbox, FormChipGroup, FormSelect, FormSwitchRow, FormTextField } from './fields';
export { FormScreen } from './FormScreen';
