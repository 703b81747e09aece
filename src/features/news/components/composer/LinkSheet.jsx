import { useState } from 'react';
import { Button, Sheet, TextField } from '../../../../components';
import { parseLinkTarget } from '../../services/links';

const INVALID_TARGET = 'Enter an https:// link, an email address or a phone number.';
const BLANK_FORM = { target: '', label: null, error: null };

/** Open while `selectedText` is not null. Calls `onInsert({ label, url })`. */
export default function LinkSheet({ selectedText, onInsert, onClose }) {
  const [form, setForm] = useState(BLANK_FORM);
  const label = form.label ?? selectedText ?? '';

  function handleSubmit() {
    const url = parseLinkTarget(form.target);
    if (!url) {
      setForm({ ...form, error: INVALID_TARGET });
      return;
    }
    onInsert({ url, label: label.replace(/\s+/g, ' ') || form.target.trim() });
    onClose();
  }

  return (
    <Sheet
      visible={selectedText !== null}
      title="Add a link"
      footer={<Button title="Insert link" onPress={handleSubmit} />}
      onClose={onClose}
      onClosed={() => setForm(BLANK_FORM)}
    >
      <TextField
        label="Link to"
        hint="A web page, an email address or a phone number"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={form.target}
        error={form.error}
        onChange={(target) => setForm({ ...form, target, error: null })}
      />
      <TextField
        label="Text to show"
        value={label}
        onChange={(nextLabel) => setForm({ ...form, label: nextLabel })}
        onSubmitEditing={handleSubmit}
      />
    </Sheet>
  );
}
