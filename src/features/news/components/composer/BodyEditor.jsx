import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Inline, Notice } from '../../../../components';
import { space, themedStyles } from '../../../../theme';
import { EventCard } from '../../../events';
import FigureImage from '../FigureImage';
import EditorInput from './EditorInput';
import TableBlock from './TableBlock';

function getPlaceholder({ isFirst, isLast }) {
  if (isFirst) return isLast ? 'Write your post' : 'Add an introduction';
  return isLast ? 'Keep writing' : undefined;
}

function TextBlock({ block, editor }) {
  const { blocks, requestedSelection } = editor;
  const inputRef = useRef(null);
  const index = blocks.indexOf(block);
  const isFirst = index === 0;
  const isLast = index === blocks.length - 1;
  const selection = requestedSelection?.blockId === block.id ? requestedSelection.range : undefined;

  const handleSelectionApplied = useEffectEvent(() => {
    inputRef.current.focus();
    editor.releaseSelection();
  });
  useEffect(() => {
    if (selection) handleSelectionApplied();
  }, [selection]);

  return (
    <EditorInput
      ref={inputRef}
      label={isFirst ? 'Text' : `Text, part ${index / 2 + 1}`}
      placeholder={getPlaceholder({ isFirst, isLast })}
      value={block.text}
      selection={selection}
      onChangeText={(text) => editor.handleTextChange(block, text)}
      onKeyPress={({ nativeEvent }) => editor.handleKeyPress(nativeEvent.key)}
      onSelectionChange={({ nativeEvent }) =>
        editor.handleSelectionChange(block.id, nativeEvent.selection)
      }
      style={isLast && layout.lastText}
    />
  );
}

function FigureBlock({ block, editor }) {
  const styles = useStyles();
  return (
    <View>
      <FigureImage path={block.path} />
      <IconButton
        icon="close"
        label="Remove picture"
        tone="onDark"
        onPress={() => editor.removeEmbed(block.id)}
        style={styles.removeFigure}
      />
      <EditorInput
        label="Caption"
        placeholder="Add a caption"
        variant="secondary"
        submitBehavior="blurAndSubmit"
        value={block.caption}
        onChangeText={(caption) => editor.updateEmbed(block.id, { caption })}
        style={layout.caption}
      />
    </View>
  );
}

function EventBlock({ block, editor }) {
  return (
    <Inline gap={0}>
      <View style={layout.fill}>
        <EventCard orgId={block.orgId} eventId={block.eventId} />
      </View>
      <IconButton
        icon="close"
        label={`Remove ${block.title}`}
        onPress={() => editor.removeEmbed(block.id)}
        style={layout.removeEvent}
      />
    </Inline>
  );
}

const BLOCK_COMPONENTS = {
  text: TextBlock,
  figure: FigureBlock,
  event_card: EventBlock,
  table: TableBlock,
};

/** `editor` is the result of `useBodyEditor`. */
export default function BodyEditor({ editor, error }) {
  return (
    <View>
      {error ? <Notice tone="danger" message={error} style={layout.error} /> : null}
      {editor.blocks.map((block) => {
        const Block = BLOCK_COMPONENTS[block.type];
        return <Block key={block.id} block={block} editor={editor} />;
      })}
    </View>
  );
}

const layout = StyleSheet.create({
  fill: { flex: 1 },
  lastText: { minHeight: 200 },
  caption: { textAlign: 'center' },
  removeEvent: { marginRight: -10 },
  error: { marginTop: space.sm },
});

const useStyles = themedStyles((colors) => ({
  removeFigure: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    backgroundColor: colors.scrim,
  },
}));
