export { DiscardGuard } from './DiscardGuard';
export { FormChipGroup, FormSelect, FormSwitchRow, FormTextField } from './fields';
