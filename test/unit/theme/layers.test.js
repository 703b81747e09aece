import { createLayers } from '../../../src/components/overlays/layers';

function withOpenSheet() {
  const layers = createLayers();
  layers.enter({ id: 'sheet' });
  return layers;
}

test('a dialog opens at once over an open sheet, which stays its host', () => {
  const layers = withOpenSheet();
  layers.enter({ id: 'dialog', isDialog: true });
  expect(layers.topId()).toBe('dialog');
  expect(layers.topId((layer) => !layer.isDialog)).toBe('sheet');
});

test('a modal waits until the closing one is gone', () => {
  const layers = withOpenSheet();
  layers.leave('sheet');
  layers.enter({ id: 'next' });
  expect(layers.topId()).toBeUndefined();
  layers.remove('sheet');
  expect(layers.topId()).toBe('next');
});

test('a modal hidden while it waits never opens', () => {
  const layers = withOpenSheet();
  layers.leave('sheet');
  const stopWaiting = layers.enter({ id: 'next' });
  stopWaiting();
  layers.remove('sheet');
  expect(layers.find('next')).toBeUndefined();
});

test('a sheet reopened while closing comes back', () => {
  const layers = withOpenSheet();
  layers.leave('sheet');
  layers.enter({ id: 'sheet' });
  layers.remove('sheet');
  expect(layers.find('sheet')).toEqual({ id: 'sheet' });
});
