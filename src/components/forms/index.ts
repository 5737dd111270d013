export * from './EditorScreen';
export * from './FormFields';
