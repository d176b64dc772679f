import { useState } from 'react';
import { useSelector } from 'react-redux';
import { tagKey } from '#common/text.js';
import { readList } from '#common/input/typedInput.js';
import { selectTags, spellAsKnown, tagsMatching } from '#store/indexes/tags.js';
import { Chip, ChipStrip } from '../Chip.js';
import { TextField } from '../fields/Field.js';
import { Row } from '../Row.js';
import { VERBATIM } from './inputs.js';
import { useField } from './useField.js';

const MOST_SUGGESTIONS = 8;
const ENDS_A_TAG = /[,，、]$/;

/** Tags as chips, with suggestions from those in use. Text still in the box is the list's last item, so Save does not lose it. */
export function FormTags({ name }) {
  const { value, onChange, attach, look } = useField(name);
  const known = useSelector(selectTags);
  const [lastTyped, setLastTyped] = useState('');
  const typing = value.at(-1) === lastTyped ? lastTyped : '';
  const tags = typing ? value.slice(0, -1) : value;

  function change(nextTags, nextTyping) {
    setLastTyped(nextTyping);
    onChange(nextTyping ? [...nextTags, nextTyping] : nextTags);
  }
  const add = (text) => change(spellAsKnown(readList('tag', [...tags, text]), known), '');

  const taken = tags.map(tagKey);
  const suggestions = tagsMatching(typing, known)
    .filter(({ key }) => !taken.includes(key))
    .slice(0, MOST_SUGGESTIONS);
  return (
    <>
      {tags.length > 0 && (
        <Row wraps>
          {tags.map((tag, index) => (
            <Chip
              key={index}
              selected
              icon="close"
              label={tag}
              accessibilityLabel={`Remove tag ${tag}`}
              onPress={() =>
                change(
                  tags.filter((other) => other !== tag),
                  typing,
                )
              }
            />
          ))}
        </Row>
      )}
      <TextField
        ref={attach}
        value={typing}
        onChangeText={(text) => (ENDS_A_TAG.test(text) ? add(text) : change(tags, text))}
        onSubmitEditing={() => add(typing)}
        blurOnSubmit={false}
        submitBehavior="submit"
        button={typing ? { icon: 'plus', label: 'Add tag', onPress: () => add(typing) } : undefined}
        {...VERBATIM}
        {...look}
      />
      {suggestions.length > 0 && (
        <ChipStrip>
          {suggestions.map(({ key, tag }) => (
            <Chip key={key} icon="plus" label={tag} accessibilityLabel={`Add tag ${tag}`} onPress={() => add(tag)} />
          ))}
        </ChipStrip>
      )}
    </>
  );
}
