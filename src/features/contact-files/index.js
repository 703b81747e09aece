// Importing, merging and exporting contacts. The member import reuses its file reading and preview.
export { default as CountTiles } from './components/CountTiles';
export { default as FileIntro } from './components/FileIntro';
export { default as FilePicker } from './components/FilePicker';
export { default as FileSettings } from './components/FileSettings';
export { default as ProblemsNotice } from './components/ProblemsNotice';
export { default as TaskProgress } from './components/TaskProgress';
export { useImportFile } from './hooks/useImportFile';
