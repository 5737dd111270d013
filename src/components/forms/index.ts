export * from './EditorScreen';
export * from './EditorSheet';
export * from './FormFields';
