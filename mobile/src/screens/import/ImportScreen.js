import { useState } from 'react';
import { ChooseInput } from './ChooseInput.js';
import { ImportPreview } from './ImportPreview.js';
import { usePastedRows } from './usePastedRows.js';

export function ImportScreen({ navigation, route }) {
  const [input, setInput] = useState(null);
  const pasted = usePastedRows(route);
  if (!input) return <ChooseInput pasted={pasted} onChoose={setInput} />;

  function finish() {
    if (input.text) pasted.setText('');
    if (navigation.isFocused()) navigation.goBack();
    else setInput(null);
  }
  return <ImportPreview input={input} start={route.params ?? {}} onChangeInput={() => setInput(null)} onImported={finish} />;
}
