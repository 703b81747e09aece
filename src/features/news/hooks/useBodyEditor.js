import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  insertEmbed,
  parseBlocks,
  removeEmbed,
  serializeBlocks,
  updateBlock,
} from '../services/blocks';
import { continueList } from '../services/formatting';

const MAX_UNDO_STEPS = 100;

/** Typing within one word is a single undo step. */
const continuesWord = (previousText, nextText) =>
  Math.abs(nextText.length - previousText.length) === 1 &&
  previousText.split(/\s/).length === nextText.split(/\s/).length;

/** Edits `initialBody` as blocks, with undo. `onChange` receives the Markdown after each change. */
export function useBodyEditor({ initialBody, onChange }) {
  const [blocks, setBlocks] = useState(() => parseBlocks(initialBody));
  const [undoStack, setUndoStack] = useState([]);
  // Controls the input's selection for the one render that follows a programmatic edit.
  const [requestedSelection, setRequestedSelection] = useState(null);
  const selectionRef = useRef(null);
  const enterStateRef = useRef(null);
  const typingBlockIdRef = useRef(null);

  function showBlocks(nextBlocks) {
    typingBlockIdRef.current = null;
    setBlocks(nextBlocks);
    onChange(serializeBlocks(nextBlocks));
  }

  function commitBlocks(nextBlocks) {
    setUndoStack([...undoStack, blocks].slice(-MAX_UNDO_STEPS));
    showBlocks(nextBlocks);
  }

  /** Returns `{ blockId, text, start, end }`. The default caret is at the end of the body. */
  function getTextState() {
    const selection = selectionRef.current;
    const selectedBlock = blocks.find((block) => block.id === selection?.blockId);
    const { id: blockId, text } = selectedBlock ?? blocks.at(-1);
    if (!selectedBlock) return { blockId, text, start: text.length, end: text.length };
    const clampIndex = (index) => Math.min(index, text.length);
    return { blockId, text, start: clampIndex(selection.start), end: clampIndex(selection.end) };
  }

  function commitTextState(blockId, { text, start, end }) {
    commitBlocks(updateBlock(blocks, blockId, { text }));
    selectionRef.current = { blockId, start, end };
    setRequestedSelection({ blockId, range: { start, end } });
  }

  /** `transform` is a function from services/formatting.js. */
  function formatText(transform, option) {
    const state = getTextState();
    commitTextState(state.blockId, transform(state, option));
  }

  // iOS moves the selection before it reports the text, so the key event captures the caret.
  function handleKeyPress(key) {
    enterStateRef.current = key === 'Enter' ? getTextState() : null;
  }

  function findListContinuation(nextText) {
    // Android reports the text before the selection, and a soft keyboard's key event can come last.
    const state = Platform.OS === 'android' ? getTextState() : enterStateRef.current;
    enterStateRef.current = null;
    if (!state) return null;
    const expectedText = `${state.text.slice(0, state.start)}\n${state.text.slice(state.end)}`;
    return nextText === expectedText ? continueList(state) : null;
  }

  function handleTextChange(block, text) {
    const continuation = findListContinuation(text);
    if (continuation) {
      commitTextState(block.id, continuation);
      return;
    }
    const nextBlocks = updateBlock(blocks, block.id, { text });
    const isSameStep = typingBlockIdRef.current === block.id && continuesWord(block.text, text);
    if (isSameStep) showBlocks(nextBlocks);
    else commitBlocks(nextBlocks);
    typingBlockIdRef.current = block.id;
  }

  function handleSelectionChange(blockId, { start, end }) {
    selectionRef.current = { blockId, start, end };
  }

  function addEmbed(embed) {
    const { blockId, end } = getTextState();
    const nextBlocks = insertEmbed(blocks, { blockId, offset: end }, embed);
    const followingBlock = nextBlocks[nextBlocks.findIndex((block) => block.id === blockId) + 2];
    selectionRef.current = { blockId: followingBlock.id, start: 0, end: 0 };
    commitBlocks(nextBlocks);
  }

  function undoChange() {
    showBlocks(undoStack.at(-1));
    setUndoStack(undoStack.slice(0, -1));
  }

  return {
    blocks,
    requestedSelection,
    releaseSelection: () => setRequestedSelection(null),
    canUndo: undoStack.length > 0,
    getTextState,
    formatText,
    handleKeyPress,
    handleTextChange,
    handleSelectionChange,
    addEmbed,
    updateEmbed: (blockId, changes) => commitBlocks(updateBlock(blocks, blockId, changes)),
    removeEmbed: (blockId) => commitBlocks(removeEmbed(blocks, blockId)),
    undoChange,
  };
}
