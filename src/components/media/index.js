// The camera and pictures. docs/forms.md lists each part's props.
export { default as CodeScanner } from './CodeScanner';
export { default as ImageViewer } from './ImageViewer';
export { usePhotoPicker } from './usePhotoPicker';
