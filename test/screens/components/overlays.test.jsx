import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Button from '../../../src/components/Button';
import OverlayProvider from '../../../src/components/OverlayProvider';
import Sheet from '../../../src/components/Sheet';
import { toast } from '../../../src/components/toast';
import { useDialogs } from '../../../src/components/useDialogs';
import { FADE_MS } from '../../../src/theme';

const ANDROID_DISMISSAL_MS = 100;

function Notes({ onAnswer, onUndo }) {
  const [open, setOpen] = useState('note');
  const { confirm } = useDialogs();
  const close = () => setOpen(null);
  const ask = () => void confirm({ title: 'Delete it?', action: 'Delete' }).then(onAnswer);
  const archive = () => toast.show('Archived', { action: { title: 'Undo', onPress: onUndo } });
  return (
    <>
      <Sheet visible={open === 'tags'} title="Tags" onClose={close} />
      <Sheet visible={open === 'note'} title="Note" onClose={close}>
        <Button title="Ask" onPress={ask} />
        <Button title="Archive" onPress={archive} />
        <Button title="Next" onPress={() => setOpen('tags')} />
      </Sheet>
    </>
  );
}

const showNotes = ({ navigation, ...props } = {}) =>
  render(
    <SafeAreaProvider>
      <OverlayProvider>
        <NavigationContext value={navigation}>
          <Notes {...props} />
        </NavigationContext>
      </OverlayProvider>
    </SafeAreaProvider>,
  );

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const modals = () => screen.UNSAFE_queryAllByType(Modal);

async function finishClosing() {
  await pass(FADE_MS);
  if (Platform.OS === 'ios') await act(async () => modals().at(-1).props.onDismiss());
  else await pass(ANDROID_DISMISSAL_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a dialog asked from a sheet is presented inside it, and answers only once gone', async () => {
  const onAnswer = jest.fn();
  showNotes({ onAnswer });
  press('Ask');
  const [sheet, dialog] = modals();
  expect(sheet.findAllByType(Modal).includes(dialog)).toBe(true);

  // Jest's Modal mock applies the covered sheet's `aria-hidden`, which the native Modal ignores.
  fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));
  await pass(0);
  expect(onAnswer).not.toHaveBeenCalled();
  await finishClosing();
  expect(onAnswer.mock.calls).toEqual([[true]]);
  expect(screen.getByText('Note')).toBeOnTheScreen();
});

test('the back button declines a dialog', async () => {
  const onAnswer = jest.fn();
  showNotes({ onAnswer });
  press('Ask');
  act(() => modals().at(-1).props.onRequestClose());
  await finishClosing();
  expect(onAnswer.mock.calls).toEqual([[false]]);
});

test('one sheet is gone before the next is presented', async () => {
  showNotes();
  press('Next');
  expect(screen.queryByText('Tags')).toBeNull();
  await finishClosing();
  expect(screen.getByText('Tags')).toBeOnTheScreen();
  expect(modals()).toHaveLength(1);
});

test('a dismissal that is never reported does not block the next sheet', async () => {
  showNotes();
  press('Next');
  await pass(FADE_MS);
  await pass(500);
  expect(screen.getByText('Tags')).toBeOnTheScreen();
});

test('a sheet closes when its screen loses focus', async () => {
  const navigation = { addListener: jest.fn() };
  showNotes({ navigation });
  const [, handleBlur] = navigation.addListener.mock.calls.find(([type]) => type === 'blur');
  act(() => handleBlur());
  await finishClosing();
  expect(modals()).toHaveLength(0);
});

test('a toast outlives the sheet that showed it, and its action runs once', async () => {
  const onUndo = jest.fn();
  showNotes({ onUndo });
  press('Archive');
  press('Close');
  await finishClosing();
  press('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Archived')).toBeNull();
});
