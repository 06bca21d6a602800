export * from './ChangesSheet';
export * from './merge';
export * from './use-edit-form';
