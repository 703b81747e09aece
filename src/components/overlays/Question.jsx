import { useState } from 'react';

/** Holds the answer back until the dialog has gone, so the asker may open anything next. */
export default function Question({ Dialog, props, settle }) {
  const [reply, setReply] = useState(null);
  return (
    <Dialog
      {...props}
      visible={!reply}
      onAnswer={(answer) => setReply((first) => first ?? { answer })}
      onClosed={() => settle(reply.answer)}
    />
  );
}
