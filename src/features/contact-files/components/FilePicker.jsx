import { Button, Notice, Screen } from '../../../components';
import FileIntro from './FileIntro';
import TaskProgress from './TaskProgress';

/** The screen of an import until `importFile` has a result. `intro` holds `FileIntro`'s props. */
export default function FilePicker({ title, importFile, intro }) {
  const { fileName, error, progress, isPicking, isReading, pickFile } = importFile;

  if (isReading) {
    return (
      <Screen title={title}>
        <TaskProgress title="Reading your file" hint={fileName} value={progress} />
      </Screen>
    );
  }

  const pickButton = (
    <Button title="Choose a file" icon="folder-open-outline" busy={isPicking} onPress={pickFile} />
  );
  return (
    <Screen scroll title={title} footer={pickButton}>
      <FileIntro {...intro}>
        {error && <Notice tone="danger" title={fileName} message={error.message} />}
      </FileIntro>
    </Screen>
  );
}
