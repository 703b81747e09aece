import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Carousel, IconButton, Text, Touchable } from '../../../../components';
import { space } from '../../../../theme';
import { EventPickerSheet } from '../../../events';
import { usePostImagePicker } from '../../hooks/usePostImagePicker';
import { insertLink, toggleInlineStyle, toggleLineStyle } from '../../services/formatting';
import LinkSheet from './LinkSheet';

const BLANK_TABLE = {
  type: 'table',
  alignments: [],
  rows: [
    ['', ''],
    ['', ''],
  ],
};

/** Returns the gap at which the window's edge cuts a button in half, to show that the bar scrolls. */
function getButtonGap(windowWidth) {
  const availableWidth = windowWidth - space.sm - space.target / 2;
  const wholeButtonCount = Math.floor(availableWidth / space.target);
  return availableWidth / wholeButtonCount - space.target;
}

/** Ionicons has no text-formatting icons, so these buttons show a `glyph`. */
function GlyphButton({ glyph, weight = 'bold', label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.glyphButton}>
      <Text aria-hidden weight={weight} tone="icon" allowFontScaling={false} style={styles.glyph}>
        {glyph}
      </Text>
    </Touchable>
  );
}

export default function FormattingToolbar({ orgId, editor }) {
  const { formatText, addEmbed } = editor;
  const gap = getButtonGap(useWindowDimensions().width);
  const pickImage = usePostImagePicker({
    orgId,
    onPicked: (path) => addEmbed({ type: 'figure', path, caption: '' }),
  });
  const [isEventPickerOpen, setEventPickerOpen] = useState(false);
  // The text that was selected when the link sheet opened, or null while it is closed.
  const [linkLabel, setLinkLabel] = useState(null);

  function openLinkSheet() {
    const { text, start, end } = editor.getTextState();
    setLinkLabel(text.slice(start, end));
  }

  return (
    <>
      <Carousel
        role="toolbar"
        aria-label="Formatting"
        style={styles.toolbar}
        contentContainerStyle={[styles.buttons, { gap }]}
      >
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          disabled={!editor.canUndo}
          onPress={editor.undoChange}
        />
        <GlyphButton
          glyph="H"
          label="Heading"
          onPress={() => formatText(toggleLineStyle, 'heading')}
        />
        <GlyphButton glyph="B" label="Bold" onPress={() => formatText(toggleInlineStyle, 'bold')} />
        <GlyphButton
          glyph="I"
          weight="italic"
          label="Italic"
          onPress={() => formatText(toggleInlineStyle, 'italic')}
        />
        <IconButton
          icon="list-outline"
          label="Bulleted list"
          onPress={() => formatText(toggleLineStyle, 'bulletList')}
        />
        <IconButton icon="link-outline" label="Add link" onPress={openLinkSheet} />
        <IconButton
          icon="image-outline"
          label="Add picture"
          onPress={() => pickImage({ title: 'Add a picture' })}
        />
        <IconButton
          icon="calendar-outline"
          label="Add event card"
          onPress={() => setEventPickerOpen(true)}
        />
        <IconButton icon="grid-outline" label="Add table" onPress={() => addEmbed(BLANK_TABLE)} />
        <GlyphButton
          glyph="1."
          label="Numbered list"
          onPress={() => formatText(toggleLineStyle, 'numberedList')}
        />
        <IconButton
          icon="chatbox-outline"
          label="Quote"
          onPress={() => formatText(toggleLineStyle, 'quote')}
        />
      </Carousel>
      <LinkSheet
        selectedText={linkLabel}
        onInsert={(link) => formatText(insertLink, link)}
        onClose={() => setLinkLabel(null)}
      />
      <EventPickerSheet
        visible={isEventPickerOpen}
        onChange={(eventId, { title }) => addEmbed({ type: 'event_card', title, orgId, eventId })}
        onClose={() => setEventPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the footer's padding, to leave more room above the keyboard.
  toolbar: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -10 },
  buttons: { paddingHorizontal: space.sm },
  glyphButton: {
    width: space.target,
    height: space.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glyph: { fontSize: 20, lineHeight: 26, paddingHorizontal: space.xs },
});
