import { BLANK_CONTENT } from '@lapel/functions/shared/news/post';
import { act, renderHook } from '@testing-library/react-native';
import { Fragment } from 'react';
import { DataProvider, useUid } from '../../src/data';
import { usePostEdit } from '../../src/features/news/hooks/usePostEdit';
import { memoryStorage } from '../unit/data/phone';

const AUTOSAVE_INTERVAL_MS = 2000;
const DRAFT = {
  ...BLANK_CONTENT,
  title: 'Stored',
  status: 'draft',
  revision: 1,
  editSessionId: 'a',
};
const NEWER_DRAFT = { ...DRAFT, title: 'By a colleague', revision: 2, editSessionId: 'b' };

const advanceTime = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

const SignedIn = ({ children }) => (useUid() ? children : null);

/** Mounts `usePostEdit` on `initialPost`. `savedEdits` collects the input of each command. */
async function renderPostEdit(initialPost) {
  const savedEdits = [];
  const unsubscribe = () => {};
  const backend = {
    watchUser(onUser) {
      onUser('nora');
      return unsubscribe;
    },
    call: async (_commandName, input) => savedEdits.push(input),
  };
  const device = { storage: memoryStorage(), network: { watch: () => unsubscribe } };
  const services = { backend, device, push: null };
  let mountKey = 0;

  const Providers = ({ children }) => (
    <DataProvider services={services}>
      <SignedIn>
        <Fragment key={mountKey}>{children}</Fragment>
      </SignedIn>
    </DataProvider>
  );
  const { result, rerender } = renderHook(
    ({ post }) =>
      usePostEdit({ orgId: 'org', postId: 'post', post, initialContent: BLANK_CONTENT }),
    { wrapper: Providers, initialProps: { post: initialPost } },
  );
  await advanceTime();
  await advanceTime();

  return {
    result,
    savedEdits,
    receivePost: (post) => rerender({ post }),
    typeTitle: (title) => act(async () => result.current.updateContent({ title })),
    async reopenComposer() {
      mountKey += 1;
      rerender({ post: initialPost });
      await advanceTime();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('one autosave sends the latest of several changes', async () => {
  const { savedEdits, typeTitle } = await renderPostEdit(DRAFT);
  await typeTitle('Sp');
  await typeTitle('Spring');
  await advanceTime(AUTOSAVE_INTERVAL_MS);
  expect(savedEdits).toMatchObject([{ baseRevision: 1, content: { title: 'Spring' } }]);
});

test('closing the composer saves at once', async () => {
  const { savedEdits, typeTitle, reopenComposer } = await renderPostEdit(DRAFT);
  await typeTitle('Spring');
  await reopenComposer();
  expect(savedEdits).toMatchObject([{ content: { title: 'Spring' } }]);
});

test('a blank new post is not saved', async () => {
  const { savedEdits, typeTitle } = await renderPostEdit(null);
  await typeTitle(' ');
  await advanceTime(AUTOSAVE_INTERVAL_MS);
  expect(savedEdits).toEqual([]);
});

test('a new post that is too long to save is restored on reopening', async () => {
  const { result, typeTitle, reopenComposer } = await renderPostEdit(null);
  await typeTitle('a'.repeat(121));
  await reopenComposer();
  expect(result.current.content.title).toHaveLength(121);
});

test.each(['scheduled', 'published'])('changes to a %s post stay on the device', async (status) => {
  const { result, savedEdits, typeTitle, reopenComposer } = await renderPostEdit({
    ...DRAFT,
    status,
  });
  await typeTitle('Half typed');
  await reopenComposer();
  expect(savedEdits).toEqual([]);
  expect(result.current.content.title).toBe('Half typed');
});

test('a newer revision replaces the content when nothing is unsaved', async () => {
  const { result, receivePost } = await renderPostEdit(DRAFT);
  receivePost(NEWER_DRAFT);
  expect(result.current).toMatchObject({
    hasConflict: false,
    content: { title: 'By a colleague' },
  });
});

describe('with unsaved changes and a newer revision', () => {
  async function renderConflict() {
    const composer = await renderPostEdit(DRAFT);
    await composer.typeTitle('Local');
    composer.receivePost(NEWER_DRAFT);
    return composer;
  }

  test('autosave pauses and the local content stays', async () => {
    const { result, savedEdits } = await renderConflict();
    await advanceTime(AUTOSAVE_INTERVAL_MS);
    expect(savedEdits).toEqual([]);
    expect(result.current).toMatchObject({ hasConflict: true, content: { title: 'Local' } });
  });

  test('overwriteStoredPost saves the local content over that revision', async () => {
    const { result, savedEdits } = await renderConflict();
    await act(async () => result.current.overwriteStoredPost());
    await advanceTime(AUTOSAVE_INTERVAL_MS);
    expect(savedEdits).toMatchObject([{ baseRevision: 2, content: { title: 'Local' } }]);
  });

  test('discardChanges loads that revision', async () => {
    const { result } = await renderConflict();
    await act(() => result.current.discardChanges());
    expect(result.current.content.title).toBe('By a colleague');
  });
});
