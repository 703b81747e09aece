import { useState } from 'react';
import { ImageViewer, Stack, Text, Touchable } from '../../../../components';
import FigureImage from '../FigureImage';

export default function PostFigure({ path, caption }) {
  const [isViewerOpen, setViewerOpen] = useState(false);
  const label = caption || 'Picture';
  return (
    <Stack gap={6}>
      <Touchable label={`Enlarge: ${label}`} onPress={() => setViewerOpen(true)}>
        <FigureImage path={path} />
      </Touchable>
      {caption ? (
        <Text variant="secondary" align="center">
          {caption}
        </Text>
      ) : null}
      <ImageViewer
        path={path}
        visible={isViewerOpen}
        label={label}
        onClose={() => setViewerOpen(false)}
      />
    </Stack>
  );
}
