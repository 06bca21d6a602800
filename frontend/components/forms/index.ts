// PictureField and PicturePicker are imported from their own files, which keeps them out of a guest's first load.
export * from './ChipsField';
export * from './DateField';
export { FieldNote } from './FieldFrame';
export { Form, FormSheet, SubmitButton } from './Form';
export * from './Input';
export * from './NumberField';
export * from './SearchBox';
export * from './Select';
export * from './TextField';
export * from './ToggleField';
export * from './use-form';
