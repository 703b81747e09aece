import { useMemo, useState } from 'react';
import ChoiceSheet from './overlays/ChoiceSheet';
import ConfirmDialog from './overlays/ConfirmDialog';
import { DialogsContext, LayersContext, OpenDialogContext } from './overlays/context';
import { createLayers } from './overlays/layers';
import Outlet from './overlays/Outlet';
import Question from './overlays/Question';

let questionsAsked = 0;

const asker = (Dialog, setQuestions) => (props) =>
  new Promise((resolve) => {
    const id = ++questionsAsked;
    function settle(answer) {
      setQuestions((questions) => questions.filter((question) => question.id !== id));
      resolve(answer);
    }
    setQuestions((questions) => [...questions, { id, Dialog, props, settle }]);
  });

/** Hosts sheets, dialogs and toasts. Questions are put one at a time, in the order asked. */
export default function OverlayProvider({ children }) {
  const [layers] = useState(createLayers);
  const [[question], setQuestions] = useState([]);
  const dialogs = useMemo(
    () => ({
      confirm: asker(ConfirmDialog, setQuestions),
      choose: asker(ChoiceSheet, setQuestions),
    }),
    [],
  );

  return (
    <LayersContext value={layers}>
      <DialogsContext value={dialogs}>
        <OpenDialogContext value={question && <Question key={question.id} {...question} />}>
          {children}
          <Outlet />
        </OpenDialogContext>
      </DialogsContext>
    </LayersContext>
  );
}
