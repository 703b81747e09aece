import { useEffect, useState } from 'react';
import { Segments, useValueAfterPaint } from '../../../components';

/** Paints the selected segment, then calls `onChange`. Each pane mounts its own instance. */
export default function PaneSwitcher({ options, value, onChange }) {
  const [selectedValue, setSelectedValue] = useState(value);
  const paintedValue = useValueAfterPaint(selectedValue);

  useEffect(() => {
    if (paintedValue !== value) onChange(paintedValue);
  }, [paintedValue, value, onChange]);

  return (
    <Segments
      label="Community"
      options={options}
      value={selectedValue}
      onChange={setSelectedValue}
    />
  );
}
