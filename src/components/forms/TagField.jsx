import { MAX_TAG_LENGTH } from '@lapel/functions/shared/schemas';
import { useImperativeHandle, useRef, useState } from 'react';
import Button from '../Button';
import Chip from '../Chip';
import Stack from '../Stack';
import ChipWrap from './ChipWrap';
import { addTags, matchingSuggestions, TAG_SEPARATOR } from './tags';
import TextField from './TextField';

const SHOWN_SUGGESTIONS = 8;

// With a mouse, pressing a chip would first blur the input and add its half-typed word.
const keepFocus = (event) => event.preventDefault();

export default function TagField({
  value,
  onChange,
  onBlur,
  suggestions = [],
  max = Infinity,
  error,
  placeholder = 'Type to add',
  style,
  ref,
  ...field
}) {
  const tags = value ?? [];
  const input = useRef(null);
  const [typed, setTyped] = useState('');
  const isFull = tags.length >= max;
  const hasTyped = typed.trim() !== '';
  const offered = isFull ? [] : matchingSuggestions(suggestions, tags, typed);

  function add(text, limit = max) {
    const next = addTags(tags, text, { suggestions, max: limit });
    setTyped(next.leftOver);
    if (next.tags.length !== tags.length) onChange(next.tags);
  }

  useImperativeHandle(ref, () => ({
    focus: () => input.current.focus(),
    // Past the limit too, so that the schema objects and the text isn't dropped unseen.
    commit: () => add(typed, Infinity),
  }));

  const chosen = (
    <ChipWrap onMouseDown={keepFocus}>
      {tags.map((tag) => (
        <Chip
          key={tag}
          selected
          role="button"
          aria-checked={undefined}
          aria-label={`Remove ${tag}`}
          label={tag}
          trailingIcon="close"
          onPress={() => onChange(tags.filter((other) => other !== tag))}
        />
      ))}
    </ChipWrap>
  );

  return (
    <Stack gap="xs" style={style}>
      <TextField
        {...field}
        ref={input}
        above={chosen}
        value={typed}
        error={isFull && hasTyped ? `You can have ${max}. Remove one to add another.` : error}
        placeholder={isFull ? `${tags.length} of ${max} chosen` : placeholder}
        maxLength={MAX_TAG_LENGTH}
        enterKeyHint="done"
        submitBehavior={hasTyped ? 'submit' : 'blurAndSubmit'}
        blurOnSubmit={!hasTyped}
        trailing={
          hasTyped &&
          !isFull && (
            <Button
              kind="plain"
              size="small"
              title="Add"
              onMouseDown={keepFocus}
              onPress={() => add(typed)}
            />
          )
        }
        onChange={(text) => (TAG_SEPARATOR.test(text) ? add(text) : setTyped(text))}
        onSubmitEditing={() => add(typed)}
        onBlur={(event) => {
          add(typed);
          onBlur?.(event);
        }}
      />
      {offered.length > 0 && (
        <ChipWrap onMouseDown={keepFocus}>
          {offered.slice(0, SHOWN_SUGGESTIONS).map((tag) => (
            <Chip
              key={tag}
              icon="add"
              label={tag}
              aria-label={`Add ${tag}`}
              onPress={() => add(tag)}
            />
          ))}
        </ChipWrap>
      )}
    </Stack>
  );
}
