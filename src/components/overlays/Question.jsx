import { useEffect, useState } from 'react';

/** Holds the answer back until the dialog has gone, so the asker may open anything next. */
export default function Question({ Dialog, props, settle }) {
  const [reply, setReply] = useState(null);

  // The sheet beneath may close and take a fading dialog with it; the answer still counts.
  useEffect(() => (reply ? () => settle(reply.answer) : undefined), [reply, settle]);

  return (
    <Dialog
      {...props}
      visible={!reply}
      onAnswer={(answer) => setReply((first) => first ?? { answer })}
      onClosed={() => settle(reply.answer)}
    />
  );
}
