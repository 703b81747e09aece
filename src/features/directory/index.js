// The active organization's member directory, as a Community pane and as a picker.
export { default as DirectoryPane } from './components/DirectoryPane';
export { default as PeoplePicker } from './components/PeoplePicker';
